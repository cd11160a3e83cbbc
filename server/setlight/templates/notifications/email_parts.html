{% from "layouts/email_parts.html" import link %}

{# Renders an `EmailItem`: its flyer beside its text. #}
{% macro item_row(item, link_label=none) %}
{% set styles = {"plain": "color:#AEB5C2", "strong": "color:#F0F2F5;font-weight:700", "danger": "color:#FF9198"} %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px;table-layout:fixed">
  <tr>
    {% if item.flyer_url %}
    <td width="86" valign="top">
      <a href="{{ item.url }}"><img src="{{ item.flyer_url }}" alt="Flyer" width="72" style="display:block;border-radius:10px;color:#AEB5C2"></a>
    </td>
    {% endif %}
    <td style="overflow-wrap:break-word">
      {% for segment in item.segments %}<span style="{{ styles[segment.style] }}">{{ segment.text }}</span>{% endfor %}
      {% if link_label %}<br>{{ link(link_label, item.url) }}{% endif %}
    </td>
  </tr>
</table>
{% endmacro %}
