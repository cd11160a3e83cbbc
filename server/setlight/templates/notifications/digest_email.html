{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import link, paragraph %}
{% from "notifications/email_parts.html" import item_row %}
{% block title %}{{ title }}{% endblock %}
{% block preheader %}{{ items[0].text }}{% endblock %}
{% block content %}
{% for item in items %}
{{ item_row(item, "See the night") }}
{% endfor %}
{% if omitted_count %}
{{ paragraph("And " ~ omitted_count ~ " more in the app.") }}
{% endif %}
{% endblock %}
{% block footer %}
At most once a day, we email you the new gigs of the DJs and brands that you follow.
{{ link("Unsubscribe", unsubscribe_url) }}
{% endblock %}
