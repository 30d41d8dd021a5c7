{% extends "auth/layout.html" %}
{% block title %}{{ {403: "No access", 404: "Page not found", 405: "Page not found", 410: "No longer available", 413: "Too large"}.get(code.http_status, "Something went wrong") }}{% endblock %}
{% block content %}
  <p role="alert">{{ message }}</p>
  {% if code == "company_inactive" %}
    <form method="post" action="/office/sign-out" class="stack"><button class="button">Sign out</button></form>
  {% elif code == "link_expired" %}
    <a class="button primary" href="/auth/forgot-password">Get a new link</a>
  {% elif is_office %}
    <a class="button" href="/office/projects">Go to projects</a>
  {% endif %}
{% endblock %}
