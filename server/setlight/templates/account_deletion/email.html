{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import button, paragraph %}
{% block title %}Delete your account?{% endblock %}
{% block content %}
{{ paragraph("We were asked to delete the Setlight account for this address. The next page shows what is removed and asks you to confirm.") }}
{{ button("Review and confirm", confirmation_url) }}
{% endblock %}
{% block footer %}
The link works for {{ lifetime_minutes }} minutes. If this wasn’t you, ignore this email and nothing changes.
{% endblock %}
