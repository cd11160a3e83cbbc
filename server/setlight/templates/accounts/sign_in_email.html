{% extends "layouts/email.html" %}
{% from "layouts/email_parts.html" import button, code_box, paragraph %}
{% block title %}Sign in to Setlight{% endblock %}
{% block preheader %}Your link and code work for {{ lifetime_minutes }} minutes.{% endblock %}
{% block content %}
{{ paragraph("Tap the button on the phone that has Setlight.") }}
{{ button("Sign in", sign_in_url) }}
{{ paragraph("Reading this somewhere else? Type this code in the app.") }}
{{ code_box(code) }}
{% endblock %}
{% block footer %}
The link and the code work once, for {{ lifetime_minutes }} minutes. Don’t share them with anyone.
If you didn’t ask to sign in, you can ignore this email.
{% endblock %}
