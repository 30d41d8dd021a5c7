{% extends "auth/layout.html" %}
{% from "macros/fields.html" import render_form_error, render_input with context %}
{% block title %}Sign in{% endblock %}
{% block content %}
  {{ render_form_error() }}
  <form method="post" class="stack">
    {{ render_input("email", "Work email", type="email", autocomplete="username", autocapitalize="none") }}
    {{ render_input("password", "Password", type="password", autocomplete="current-password") }}
    <button class="button primary">Sign in</button>
  </form>
  <a class="text-link" href="/auth/forgot-password{% if authorization_query is defined %}?{{ authorization_query }}{% endif %}">Forgot password</a>
{% endblock %}
{% block footer %}
  <p class="subtle">No account? Ask your office to add you.</p>
{% endblock %}
