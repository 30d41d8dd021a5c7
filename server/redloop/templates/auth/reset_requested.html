{% extends "auth/layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
  <p>If <strong>{{ email }}</strong> has an account, a link is on its way.</p>
  <p class="subtle">Nothing after a few minutes? Look in your spam folder, or ask your office.</p>
  <a class="text-link" href="{{ sign_in_url }}">Back to sign in</a>
{% endblock %}
