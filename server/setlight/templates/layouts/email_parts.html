{% macro paragraph(text) %}
<p style="margin:0 0 16px;color:#AEB5C2">{{ text }}</p>
{% endmacro %}

{% macro button(label, url) %}
<a href="{{ url }}" style="display:block;margin:0 0 16px;padding:16px;border-radius:16px;background:#3A68DB;color:#FFFFFF;font-size:16px;line-height:20px;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a>
{% endmacro %}

{% macro link(label, url) -%}
<a href="{{ url }}" style="color:#8FB0FF">{{ label }}</a>
{%- endmacro %}

{% macro code_box(code) %}
<p style="margin:0 0 16px;padding:16px 0 16px 8px;border-radius:16px;background:#252A34;font-size:32px;line-height:36px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
{% endmacro %}

{% macro quote(label, text) %}
<p style="margin:0 0 16px;padding:14px 16px;border-radius:16px;background:#252A34"><span style="font-size:13px;color:#AEB5C2">{{ label }}</span><br>{{ text }}</p>
{% endmacro %}
