{% extends "auth/layout.html" %}
{% from "macros/fields.html" import render_form_error, render_input with context %}
{% block title %}Forgot password{% endblock %}
{% block content %}
  {% if can_send_email %}
    {{ render_form_error() }}
    <p>We’ll email you a link to choose a new one.</p>
    <form method="post" class="stack">
      {{ render_input("email", "Work email", type="email", autocomplete="username", autocapitalize="none") }}
      <button class="button primary">Email me a link</button>
    </form>
  {% else %}
    <p>This server doesn’t send email. Ask your company’s admin for a password link; they can create one under People.</p>
  {% endif %}
  <a class="text-link" href="{{ sign_in_url }}">Back to sign in</a>
{% endblock %}
