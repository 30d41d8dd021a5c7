{% extends "office/project_layout.html" %}
{% block head %}<link rel="stylesheet" href="/static/plans.css">{% endblock %}
{% block actions %}{% endblock %}
