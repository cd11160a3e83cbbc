{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import button, link, quote %}
{% from "notifications/email_parts.html" import item_row %}
{% block title %}{{ title }}{% endblock %}
{% block preheader %}{{ item.text }}{% endblock %}
{% block content %}
{{ item_row(item) }}
{% if reason %}
{{ quote("Reason", reason) }}
{% endif %}
{{ button("Open in Setlight", item.url) }}
{% endblock %}
{% block footer %}
We email you when an event that you saved changes, and when a claim is decided.
{{ link("Unsubscribe", unsubscribe_url) }}
{% endblock %}
