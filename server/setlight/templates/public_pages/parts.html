{# Without `url`, the caller's content is shown on the gradient that the app picks for `id`. #}
{% macro artwork(id, url, shape) %}
{% if url %}
<img class="artwork {{ shape }}" src="{{ url }}" alt="" loading="lazy">
{% else %}
<div class="artwork {{ shape }} gradient-{{ id | gradient_index }}" aria-hidden="true">{{ caller() }}</div>
{% endif %}
{% endmacro %}

{% macro flyer(event, url) %}
{% call artwork(event.id, url, "flyer") %}<small>{{ event.night_date.strftime("%b") }}</small>{{ event.night_date.strftime("%d") }}{% endcall %}
{% endmacro %}

{% macro portrait(id, name, url, shape) %}
{% call artwork(id, url, shape) %}{{ name.split()[:2] | map("first") | join | upper }}{% endcall %}
{% endmacro %}

{% macro backdrop(url) %}
{% if url %}
<div class="backdrop"><img src="{{ url }}" alt=""></div>
{% endif %}
{% endmacro %}

{% macro badge_list(labels) %}
{% if labels %}
<div class="badges">{% for label in labels %}<span>{{ label }}</span>{% endfor %}</div>
{% endif %}
{% endmacro %}

{% macro night(event) -%}
{{ event.night_date.strftime("%a") }} {{ event.night_date.day }} {{ event.night_date.strftime("%b %Y") }}
{%- endmacro %}

{% macro hours(event) -%}
{% set start = event.starts_at.strftime("%H:%M" if event.starts_at.date() == event.night_date else "%a %H:%M") %}
{% if not event.is_start_time_known %}Time to be announced
{%- elif event.is_end_estimated %}From {{ start }}
{%- else %}{{ start }}–{{ event.ends_at.strftime("%H:%M") }}
{%- endif %}
{%- endmacro %}
