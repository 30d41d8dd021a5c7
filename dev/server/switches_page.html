{% extends "auth/layout.html" %}
{% block title %}Development{% endblock %}
{% block content %}
  <h2>Switches</h2>
  <form method="post" class="stack">
    {% for name, field in fields.items() %}
      <label>
        <input type="checkbox" name="{{ field.alias }}" style="min-height: 0" {{ "checked" if switches[name] else "" }}>
        {{ field.title }}
      </label>
    {% endfor %}
    <button class="button primary">Apply</button>
  </form>
  <h2>Test logins</h2>
  <p>The password of each is <code>{{ password }}</code>.</p>
  {% for login in logins %}
    <p><code>{{ login.email }}</code><br><span class="subtle">{{ login.description }}</span></p>
  {% endfor %}
{% endblock %}
