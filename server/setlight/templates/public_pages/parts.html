{% macro artwork(url, fallback_text, shape="") %}
{% if url %}
<img class="artwork {{ shape }}" src="{{ url }}" alt="">
{% else %}
<div class="artwork {{ shape }}" aria-hidden="true">{{ fallback_text }}</div>
{% endif %}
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
