{% extends "mail/layout.html" %}
{% macro render_time(label, time, user_name) %}
<tr>
  <td style="width:80px;padding:10px 0;border-top:1px solid #e5e7eb;color:#4b5563;vertical-align:top">{{ label }}</td>
  <td style="padding:10px 0;border-top:1px solid #e5e7eb">
    <strong>{{ time | date_and_time }}</strong>
    {% if shows_user_names %}<br>by <bdi>{{ user_name }}</bdi>{% endif %}
  </td>
</tr>
{% endmacro %}
{% block content %}
<span style="padding:4px 12px;border-radius:999px;font-size:13px;font-weight:700;{{ 'background:#dcfce7;color:#166534' if is_closing else 'background:#dc2626;color:#ffffff' }}">{{ heading }}</span>
<h1 style="margin:12px 0 16px;font-size:22px;line-height:1.25"><bdi>{{ crisis.name }}</bdi></h1>
<table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;border-bottom:1px solid #e5e7eb">
  {{ render_time("Opened", crisis.opened_at, crisis.opened_by_name) }}
  {% if is_closing %}{{ render_time("Closed", crisis.closed_at, crisis.closed_by_name) }}{% endif %}
</table>
<p style="margin:16px 0 0">{{ next_step }}</p>
{% endblock %}
{% block reason %}Everyone with access to Gantry is told when a crisis opens or closes.{% endblock %}
