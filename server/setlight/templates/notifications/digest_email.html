{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import link, paragraph %}
{% from "notifications/email_parts.html" import event_row %}
{% block title %}{{ title }}{% endblock %}
{% block preheader %}{{ items | map("first") | map(attribute="title") | join(", ") }}{% endblock %}
{% block content %}
{% for event, followed_name in items %}
{{ event_row(event, followed_name) }}
{% endfor %}
{% if omitted_count %}
{{ paragraph("And " ~ omitted_count ~ " more in the app.") }}
{% endif %}
{% endblock %}
{% block footer %}
At most once a day, we email you the new gigs of the DJs and brands that you follow.
{{ link("Unsubscribe", unsubscribe_url) }}
{% endblock %}
