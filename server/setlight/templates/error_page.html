{% extends "layouts/page.html" %}
{% block title %}{{ "Something went wrong" if is_outage else "Page not found" }}{% endblock %}
{% block content %}
<section class="notice">
  <img class="app-icon" src="/static/icon.png" alt="">
  <h1>{{ self.title() }}</h1>
  {% if is_outage %}
  <p>Setlight is having trouble. It should be back in a moment.</p>
  <a class="button" href="">Try again</a>
  {% else %}
  <p>It may have been removed, or the link may be incomplete.</p>
  <a class="button" href="setlight://">Open Setlight</a>
  {% endif %}
</section>
{% endblock %}
