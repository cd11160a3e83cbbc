{# A page that is shared as a link. Its title, image and URL come from `json_ld`. #}
{% extends "layouts/page.html" %}
{% block title %}{{ json_ld.name }}{% endblock %}
{% block head %}
  <link rel="canonical" href="{{ json_ld.url }}">
  <meta name="description" content="{% block summary required %}{% endblock %}">
  <meta property="og:site_name" content="Setlight">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ json_ld.name }}">
  <meta property="og:description" content="{{ self.summary() }}">
  <meta property="og:url" content="{{ json_ld.url }}">
  <meta property="og:image" content="{{ json_ld.image | default(base_url ~ '/static/icon.png') }}">
  <meta name="twitter:card" content="{{ 'summary_large_image' if 'image' in json_ld else 'summary' }}">
  <script type="application/ld+json">{{ dict({"@context": "https://schema.org"}, **json_ld) | tojson }}</script>
{% endblock %}
