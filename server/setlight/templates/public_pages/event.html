{% extends "public_pages/shared_page.html" %}
{% from "public_pages/parts.html" import backdrop, badge_list, flyer, hours, night, portrait %}
{% set is_cancelled = event.status == "cancelled" %}
{% block summary %}{{ "Cancelled · " if is_cancelled }}{{ night(event) }} · {{ event.venue.name }}, {{ event.venue.city_name }}{% if event.lineup %} · {{ event.lineup | map(attribute="name") | unique | join(", ") | truncate(140) }}{% endif %}{% endblock %}
{% block content %}
{{ backdrop(event.flyer_url) }}
<article class="profile">
  {{ flyer(event, event.flyer_url) }}
  <div class="stack">
    {% if is_cancelled %}
    <p class="banner">This event is cancelled</p>
    {% endif %}
    {% if event.brand %}
    <div class="caption"><a href="/b/{{ event.brand.id }}">{{ event.brand.name }}</a> presents</div>
    {% endif %}
    <h1 class="{{ 'long' if event.title | length > 32 }}">{{ event.title }}</h1>
    {{ badge_list(genre_names) }}
    <p><strong>{{ night(event) }}</strong><br>{{ [hours(event), event.price_text, event.minimum_age and event.minimum_age ~ "+", has_ended and "Ended"] | select | join(" · ") }}</p>
    <p><strong>{{ event.venue.name }}</strong><br>{{ address }}</p>
    {% set is_upcoming = not is_cancelled and not has_ended %}
    <div class="action-bar">
      {% if is_upcoming and event.ticket_url %}
      <a class="button neutral" href="{{ event.ticket_url }}" rel="nofollow ugc">Tickets</a>
      {% endif %}
      <a class="button" href="{{ app_url }}">Open in Setlight</a>
    </div>
    {% if is_upcoming %}
    <a class="button neutral" href="/calendar/events/{{ event.id }}.ics">Add to calendar</a>
    {% endif %}
    {% if event.description %}
    <p class="description">{{ event.description }}</p>
    {% endif %}
    {% if event.lineup %}
    <h2>Lineup</h2>
    <div>
      {% set has_set_times = event.lineup | selectattr("set_start") | list %}
      {% for slots in event.sets %}
      {% set first_slot = slots[0] %}
      <div class="row">
        {% if has_set_times %}
        <span class="set-time">{{ first_slot.set_start.strftime("%H:%M") if first_slot.set_start else "TBA" }}</span>
        {% endif %}
        <div class="avatars">
          {% for slot in slots[:2] %}
          {{ portrait(slot.dj_id, slot.name, slot.photo_thumb_url, "avatar") }}
          {% endfor %}
        </div>
        <div>
          <div class="set-names">
            {% for slot in slots %}
            <a href="/d/{{ slot.dj_id }}"><strong>{{ slot.name }}</strong></a>{{ " b2b" if not loop.last }}
            {% endfor %}
          </div>
          <div class="caption">{{ first_slot.room or "" }}</div>
        </div>
      </div>
      {% endfor %}
    </div>
    {% endif %}
  </div>
</article>
{% endblock %}
