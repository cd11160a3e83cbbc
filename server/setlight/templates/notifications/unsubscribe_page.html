{% extends "layouts/page.html" %}
{% set list_name = "the daily email of new gigs" if email_list == "digest" else "emails about saved events and claims" %}
{% block title %}Unsubscribe{% endblock %}
{% block content %}
<section class="notice">
  <img class="app-icon" src="/static/icon.png" alt="">
  {% if not is_link_valid %}
  <h1>This link doesn’t work</h1>
  <p>You can turn emails off in the app, under Profile, Reminders and emails.</p>
  {% elif is_subscribed %}
  <h1>Stop these emails?</h1>
  <p>You’ll no longer get {{ list_name }}. Notifications in the app stay as they are.</p>
  <form method="post">
    <button class="button" name="List-Unsubscribe" value="One-Click">Unsubscribe</button>
  </form>
  {% else %}
  <h1>You’re unsubscribed</h1>
  <p>We’ve stopped {{ list_name }}. You can change this in the app, under Profile, Reminders and emails.</p>
  {% endif %}
</section>
{% endblock %}
