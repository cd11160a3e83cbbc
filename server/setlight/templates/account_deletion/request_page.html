{% extends "layouts/page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<article class="prose">
  <h1>Delete your account</h1>
  <p>In the app, open your profile and tap Delete account. Without the app, enter your email address and we’ll send you a link to confirm.</p>
  <form method="post" action="/delete-account">
    <label>Email address
      <input type="email" name="email" value="{{ email }}" autocomplete="email" maxlength="254" required>
    </label>
    {% if error %}
    <p class="banner" role="alert">{{ error }}</p>
    {% endif %}
    <button class="button">Email me the link</button>
  </form>
  <h2>What happens</h2>
  {% include "account_deletion/summary.html" %}
  <p class="caption">If you signed in with Apple and hid your email, use the relay address shown in your Apple Account settings, or write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</article>
{% endblock %}
