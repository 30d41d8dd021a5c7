{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import ROLE_NAMES, render_icon %}
{% block title %}Team and contacts{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  <div class="columns">
    <section class="stack compact">
      <h2 class="label">{{ "Project and team" if is_manager else "Team" }}</h2>
      {% if is_manager %}
        <form method="post" class="card stack">
          {% include "office/projects/fields.html" %}
          <div class="actions"><button class="button primary">Save project</button></div>
        </form>
      {% else %}
        <div class="card flush">
          {% for user in team if not user.is_disabled %}
            <div class="row"><strong class="row-body">{{ user.name }}</strong><span class="subtle">{{ ROLE_NAMES[user.role] }}</span></div>
          {% endfor %}
        </div>
      {% endif %}
    </section>
    <section class="stack compact">
      <h2 class="label">Contacts</h2>
      <div class="card flush">
        {% for contact in project.contacts %}
          <div class="row">
            <div class="row-body"><strong>{{ contact.name }}</strong><p class="subtle">{{ contact.role }}</p><p class="subtle">{{ contact.email }}</p></div>
            {% if is_manager %}<a class="button small" href="{{ project_url }}/team/contact?email={{ contact.email|urlencode }}" aria-label="Edit {{ contact.name }}">Edit</a>{% endif %}
          </div>
        {% else %}
          <p class="row subtle">No contacts yet. The crew picks from this list when it emails an RFI.</p>
        {% endfor %}
      </div>
      {% if is_manager %}<a class="button" href="{{ project_url }}/team/contact">{{ render_icon("add") }}Add contact</a>{% endif %}
    </section>
  </div>
{% endblock %}
