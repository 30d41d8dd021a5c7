{% extends "auth/layout.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  {% if error_message %}
    <p class="notice" role="alert">{{ error_message }}</p>
  {% endif %}
  <form method="post" class="stack">
    {% block hidden_fields %}{% endblock %}
    <label class="field">
      <span class="label">Work email</span>
      <input type="email" name="email" value="{{ email }}" autocomplete="username" autocapitalize="none" maxlength="200" required>
    </label>
    <label class="field">
      <span class="label">Password</span>
      <input type="password" name="password" autocomplete="current-password" required>
    </label>
    <button class="button primary">Sign in</button>
  </form>
{% endblock %}
{% block footer %}
  <p class="subtle">No account? Ask your office to add you.</p>
{% endblock %}
