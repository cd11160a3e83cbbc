{# The page of a DJ or a brand. #}
{% extends "public_pages/shared_page.html" %}
{% from "public_pages/parts.html" import backdrop, badge_list, flyer, night, portrait %}
{% block summary %}{{ json_ld.description | default("Upcoming events of " ~ json_ld.name ~ " on Setlight.") | truncate(200) }}{% endblock %}
{% block content %}
{{ backdrop(json_ld.get("image")) }}
<article class="profile">
  {{ portrait(profile_id, json_ld.name, json_ld.get("image"), "logo" if json_ld["@type"] == "Organization" else "") }}
  <div class="stack">
    <h1 class="{{ 'long' if json_ld.name | length > 32 }}">{{ json_ld.name }}</h1>
    {{ badge_list(badges) }}
    {% if follower_count %}
    <p class="caption">{{ "{:,}".format(follower_count) }} follower{{ "s" if follower_count > 1 }}</p>
    {% endif %}
    {% if "description" in json_ld %}
    <p class="description">{{ json_ld.description }}</p>
    {% endif %}
    <div class="action-bar">
      <a class="button" href="{{ app_url }}">Open in Setlight</a>
    </div>
    <h2>Upcoming</h2>
    <div>
      {% for event in events %}
      <a class="row" href="/e/{{ event.id }}">
        {{ flyer(event, event.flyer_thumb_url) }}
        <div>
          <strong>{{ event.title }}</strong>
          <div class="caption">{{ night(event) }}{{ " · Cancelled" if event.status == "cancelled" }}</div>
          <div class="caption">{{ event.venue.name }}, {{ event.venue.city_name }}</div>
        </div>
      </a>
      {% else %}
      <p>Nothing is listed yet. Follow {{ json_ld.name }} in the app to hear first.</p>
      {% endfor %}
    </div>
  </div>
</article>
{% endblock %}
