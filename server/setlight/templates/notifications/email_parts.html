{% from "layouts/email_parts.html" import link %}

{# Renders an `EmailItem`: its flyer, or else its date, beside its text. #}
{% macro item_row(item, link_label=none) %}
{% set styles = {"plain": "color:#AEB5C2", "strong": "color:#F0F2F5;font-weight:700", "danger": "color:#FF9198"} %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px;table-layout:fixed">
  <tr>
    {% if item.flyer_url %}
    <td width="86" valign="top">
      <a href="{{ item.url }}"><img src="{{ item.flyer_url }}" alt="Flyer" width="72" style="display:block;border-radius:10px;color:#AEB5C2"></a>
    </td>
    {% elif item.night_date %}
    <td width="86" valign="top">
      <a href="{{ item.url }}" style="display:block;width:56px;padding:8px;border-radius:10px;background:#2B4FB0;background:linear-gradient(160deg,#2B4FB0,#16224A);color:#FFFFFF;text-decoration:none">
        <span style="display:block;padding-bottom:24px;font-size:12px;line-height:14px;font-weight:700;letter-spacing:1px">{{ item.night_date.strftime("%b") | upper }}</span>
        <span style="display:block;font-size:34px;line-height:36px;font-weight:900">{{ item.night_date.strftime("%d") }}</span>
      </a>
    </td>
    {% endif %}
    <td>
      {% for segment in item.segments %}<span style="{{ styles[segment.style] }}">{{ segment.text }}</span>{% endfor %}
      {% if link_label %}<br>{{ link(link_label, item.url) }}{% endif %}
    </td>
  </tr>
</table>
{% endmacro %}
