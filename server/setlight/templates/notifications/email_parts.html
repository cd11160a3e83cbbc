{# Renders an `EmailEvent`: its flyer, or else its date, beside its title. #}
{% macro event_row(event, followed_name=none) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;border-top:1px solid #2C2F35">
  <tr>
    <td width="76" valign="top" style="padding:16px 0">
      <a href="{{ event.url }}" style="display:block;width:64px;color:#FFFFFF;text-decoration:none">
        {% if event.flyer_url %}
        <img src="{{ event.flyer_url }}" alt="Flyer" width="64" style="display:block;border-radius:10px">
        {% else %}
        <span style="display:block;padding:8px;border-radius:10px;background:#2B4FB0;background:linear-gradient(160deg,#2B4FB0,#16224A)">
          <span style="display:block;padding-bottom:18px;font-size:11px;line-height:14px;font-weight:700;letter-spacing:1px">{{ event.night_date.strftime("%b") | upper }}</span>
          <span style="display:block;font-size:30px;line-height:32px;font-weight:900">{{ event.night_date.strftime("%d") }}</span>
        </span>
        {% endif %}
      </a>
    </td>
    <td style="padding:16px 0;font-size:13px;line-height:19px;color:#AEB5C2">
      <a href="{{ event.url }}" style="display:block;padding-bottom:2px;font-size:16px;line-height:21px;font-weight:700;color:#F0F2F5;text-decoration:none">{{ event.title }}</a>
      {{ event.date_and_venue }}
      {% if followed_name %}
      <br><span style="color:#8FB0FF">You follow {{ followed_name }}</span>
      {% endif %}
    </td>
  </tr>
</table>
{% endmacro %}

{# Renders a list of `TextSegment`. #}
{% macro styled_paragraph(segments) %}
{% set styles = {"plain": "color:#AEB5C2", "strong": "color:#F0F2F5;font-weight:700", "danger": "color:#FF9198"} %}
<p style="margin:0 0 16px">{% for segment in segments %}<span style="{{ styles[segment.style] }}">{{ segment.text }}</span>{% endfor %}</p>
{% endmacro %}
