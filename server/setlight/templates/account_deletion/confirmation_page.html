{% extends "layouts/page.html" %}
{% block title %}Delete this account?{% endblock %}
{% block content %}
<article class="prose">
  <h1>Delete this account?</h1>
  <p>This deletes the Setlight account of <strong>{{ email }}</strong>. It can’t be undone.</p>
  {% include "account_deletion/summary.html" %}
  <form method="post" action="/delete-account/confirm">
    <input type="hidden" name="token" value="{{ token }}">
    <button class="button danger">Delete my account</button>
  </form>
</article>
{% endblock %}
