{% extends "emails/layout.html" %}
{% block content %}
{% include "walks/report.html" %}
{% endblock %}
