{% extends "auth/layout.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
  <p>Open Redloop on your phone and sign in with <strong>{{ user.email }}</strong>, or continue to the office.</p>
  <a class="button primary" href="/office/sign-in">Sign in to the office</a>
{% endblock %}
