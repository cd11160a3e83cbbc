{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import button, link, quote %}
{% from "notifications/email_parts.html" import event_row, styled_paragraph %}
{% block title %}{{ title }}{% endblock %}
{% block preheader %}{{ text }}{% endblock %}
{% block content %}
{{ styled_paragraph(segments) }}
{% if event %}
{{ event_row(event) }}
{% endif %}
{% if reason %}
{{ quote("Reason", reason) }}
{% endif %}
{{ button("Open in Setlight", url) }}
{% endblock %}
{% block footer %}
We email you when an event that you saved or play changes, and when a claim is decided.
{{ link("Unsubscribe", unsubscribe_url) }}
{% endblock %}
