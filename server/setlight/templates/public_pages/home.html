{% extends "layouts/page.html" %}
{% set summary = "Clips from real sets, and every night your DJs play in your city." %}
{% block title %}Follow the DJs. Find the night.{% endblock %}
{% block head %}
  <meta name="description" content="{{ summary }}">
{% endblock %}
{% block content %}
<section class="notice">
  <img class="app-icon" src="/static/icon.png" alt="">
  <h1>Follow the DJs.<br>Find the night.</h1>
  <p class="lead">{{ summary }}</p>
  <a class="button" href="setlight://">Open Setlight</a>
  <p class="caption">Setlight is an app for iPhone and Android. For help, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
{% endblock %}
