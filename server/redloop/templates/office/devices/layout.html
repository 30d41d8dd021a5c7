{% extends "office/project_layout.html" %}
{% block head %}<link rel="stylesheet" href="/static/devices.css">{% endblock %}
