{# Layout of every web page. Blocks: title, head, content. Classes: static/pages.css. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0B0E14">
  <title>{% block title required %}{% endblock %} · Setlight</title>
  <link rel="icon" href="/static/icon.png">
  <link rel="stylesheet" href="/static/pages.css">
  {% block head %}
  <meta name="robots" content="noindex">
  {% endblock %}
</head>
<body>
  <header class="site-header">
    <a href="/"><img src="/static/wordmark.png" alt="Setlight" width="126" height="24"></a>
  </header>
  <main>
    {% block content required %}{% endblock %}
  </main>
  <footer class="site-footer">
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
    <a href="/delete-account">Delete account</a>
    <a href="mailto:{{ support_email }}">Contact</a>
  </footer>
</body>
</html>
