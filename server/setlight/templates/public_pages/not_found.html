{% extends "layouts/page.html" %}
{% block title %}Page not found{% endblock %}
{% block content %}
<section class="notice">
  <h1>Page not found</h1>
  <p>It may have been removed, or the link may be incomplete.</p>
  <a class="button" href="setlight://">Open Setlight</a>
</section>
{% endblock %}
