{# Layout of every email. Blocks: title, preheader, content, footer. Macros: email_parts.html.
   Mail clients support only tables and inline styles. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{% block title required %}{% endblock %}</title>
</head>
<body style="margin:0;background:#0B0E14">
  <div style="display:none;max-height:0;overflow:hidden">{% block preheader %}{% endblock %}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0B0E14">
    <tr>
      <td align="center" style="padding:32px 12px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:22px;color:#F0F2F5">
          <tr>
            <td style="padding:0 8px 24px">
              <img src="{{ base_url }}/static/wordmark.png" alt="Setlight" width="126" height="24" style="display:block;color:#F0F2F5;font-size:20px;font-weight:800">
            </td>
          </tr>
          <tr>
            <td bgcolor="#1A1D23" style="padding:24px 20px 8px;border:1px solid #2C2F35;border-radius:16px">
              <h1 style="margin:0 0 12px;font-size:26px;line-height:30px;font-weight:900;letter-spacing:-0.4px">{{ self.title() }}</h1>
              {% block content required %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:20px 8px 0;font-size:13px;line-height:19px;color:#AEB5C2">
              {% block footer %}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
