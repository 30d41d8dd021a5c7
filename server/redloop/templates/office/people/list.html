{% extends "office/layout.html" %}
{% from "macros/elements.html" import ROLE_NAMES, render_chip, render_icon %}
{% block title %}People{% endblock %}
{% block content %}
  <div class="columns">
    <div class="card flush">
      {% for user in users %}
        <a class="row" href="/office/people/{{ user.id }}">
          <div class="row-body"><strong>{{ user.name }}</strong><p class="subtle">{{ ROLE_NAMES[user.role] }} · {{ user.email }}</p></div>
          {% if user.is_disabled %}
            {{ render_chip("Disabled") }}
          {% elif user.is_invited and email_statuses.get(user.id) == "failed" %}
            {{ render_chip("Email failed", "warning") }}
          {% elif user.is_invited %}
            {{ render_chip("Invited", "info") }}
          {% endif %}
          {{ render_icon("chevron-right") }}
        </a>
      {% endfor %}
    </div>
    <form method="post" action="/office/people" class="card stack">
      <h2>Invite someone</h2>
      {% with user = none %}{% include "office/people/fields.html" %}{% endwith %}
      {% if not can_send_email %}
        <p class="notice info">This server doesn’t send email, so you’ll get a link to pass on.</p>
      {% endif %}
      <button class="button primary">{{ "Send invitation" if can_send_email else "Create invitation" }}</button>
    </form>
  </div>
{% endblock %}
