{% extends "mail/layout.html" %}
{% block content %}
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.25">{{ heading }}</h1>
{% for alert in alerts %}
<div style="margin:0 0 12px;padding:12px 16px;border-left:4px solid #ef4444;border-radius:4px;background:#fef2f2">
  <div dir="auto" style="font-weight:700;white-space:pre-wrap">{{ alert.message }}</div>
  <div style="color:#4b5563;font-size:13px"><bdi>{{ alert.source }}</bdi> · Started {{ alert.started_at | date_and_time }}</div>
  {% if alert.ended_at %}
  <div style="color:#166534;font-size:13px;font-weight:600">Ended {{ alert.ended_at | date_and_time }}</div>
  {% elif alert.acknowledged %}
  <div style="color:#166534;font-size:13px;font-weight:600">Acknowledged by the centre</div>
  {% endif %}
</div>
{% endfor %}
{% if unlisted_count %}
<p style="margin:16px 0 0;font-weight:700">And {{ unlisted_count }} more.</p>
{% endif %}
<p style="margin:16px 0 0">Open Alerts in Gantry to see the current situation.</p>
{% endblock %}
{% block reason %}Critical alerts are sent to on-call managers and supervisors, at most once a minute.{% endblock %}
