{% extends "layouts/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<section class="notice">
  <img class="app-icon" src="/static/icon.png" alt="">
  {% if result == "email_sent" %}
  <h1>Check your email</h1>
  <p>We sent a link to <strong>{{ email }}</strong>. Nothing is deleted until you open it and confirm.</p>
  {% elif result == "deleted" %}
  <h1>Your account is deleted</h1>
  <p>Thanks for coming out with us. You can start a new account any time.</p>
  {% elif result == "no_account" %}
  <h1>No account found</h1>
  <p>No Setlight account uses <strong>{{ email }}</strong>, so there is nothing to delete.</p>
  <a class="button neutral" href="/delete-account">Try another address</a>
  {% else %}
  <h1>Link expired</h1>
  <p>This link has been used or is too old.</p>
  <a class="button" href="/delete-account">Get a new link</a>
  {% endif %}
</section>
{% endblock %}
