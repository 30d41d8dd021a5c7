{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_chip, render_empty_state, render_icon %}
{% from "macros/phases.html" import render_phase_bar %}
{% block title %}Projects{% endblock %}
{% block content %}
  {% if summaries %}
    <div class="card-grid">
      {% for summary in summaries %}
        <a class="card stack" href="/office/projects/{{ summary.id }}/progress">
          <div><h2>{{ summary.name }}</h2><p class="subtle">{{ summary.site_city }}</p></div>
          {{ render_phase_bar(summary.phase_counts) }}
        </a>
      {% endfor %}
    </div>
  {% else %}
    {{ render_empty_state("building", "No projects", "No projects assigned yet — ask your office.") }}
  {% endif %}
{% endblock %}
