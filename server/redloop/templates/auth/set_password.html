{% extends "auth/layout.html" %}
{% from "macros/fields.html" import render_form_error, render_input with context %}
{% block title %}Choose a password{% endblock %}
{% block content %}
  {{ render_form_error() }}
  <form method="post" class="stack">
    {{ render_input("email", "Work email", user.email, type="email", autocomplete="username", readonly="") }}
    {{ render_input("password", "New password", type="password", hint="At least %d characters." % limits.MIN_PASSWORD_LENGTH, autocomplete="new-password", minlength=limits.MIN_PASSWORD_LENGTH) }}
    {{ render_input("repeated_password", "Repeat password", type="password", autocomplete="new-password") }}
    <button class="button primary">Save password</button>
  </form>
{% endblock %}
