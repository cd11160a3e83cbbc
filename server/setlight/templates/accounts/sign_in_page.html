{% extends "layouts/page.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<section class="notice">
  <img class="app-icon" src="/static/icon.png" alt="">
  {% if app_url %}
  <h1>One more tap</h1>
  <p>Open the app on this phone to finish signing in.</p>
  <a class="button" href="{{ app_url }}">Open in Setlight</a>
  <p class="caption">Setlight is on another device? Type the six-digit code from the email there.</p>
  {% else %}
  <h1>Link expired</h1>
  <p>A sign-in link works once, for {{ lifetime_minutes }} minutes. Ask for a new one in the app.</p>
  <a class="button" href="setlight://sign-in">Open Setlight</a>
  {% endif %}
</section>
{% endblock %}
