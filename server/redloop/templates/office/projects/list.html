{% extends "office/layout.html" %}
{% from "macros/elements.html" import format_count, render_chip, render_empty_state, render_icon %}
{% from "macros/phases.html" import render_phase_bar %}
{% block title %}Projects{% endblock %}
{% block actions %}
  {% if is_manager and summaries %}<a class="button primary" href="/office/projects/new">{{ render_icon("add") }}New project</a>{% endif %}
{% endblock %}
{% block content %}
  {% if summaries %}
    <div class="card-grid">
      {% for summary in summaries %}
        <a class="card stack" href="/office/projects/{{ summary.id }}/progress">
          <div class="split">
            <div><h2>{{ summary.name }}</h2><p class="subtle">{{ summary.site_city }} · {{ format_count(summary.phase_counts.marker_count, "device") }}</p></div>
            <p class="figure">{{ summary.phase_counts.progress_percent }}%</p>
          </div>
          {{ render_phase_bar(summary.phase_counts) }}
          <div class="actions">
            {{ render_chip(format_count(summary.open_rfi_count, "open RFI"), "warning" if summary.open_rfi_count else "", "flag") }}
            {{ render_chip(format_count(summary.open_task_count, "open task"), icon="check") }}
          </div>
        </a>
      {% endfor %}
    </div>
  {% elif is_manager %}
    {% call render_empty_state("building", "Start your first project", "Name the job and pick its crew, then upload the plans and the device list.") %}
      <div class="actions">
        {% if actor.role == "admin" %}<a class="button" href="/office/people">Invite your crew</a>{% endif %}
        <a class="button primary" href="/office/projects/new">{{ render_icon("add") }}New project</a>
      </div>
    {% endcall %}
  {% else %}
    {{ render_empty_state("building", "No projects", "No projects assigned yet — ask your office.") }}
  {% endif %}
{% endblock %}
