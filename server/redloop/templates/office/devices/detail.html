{% extends "office/devices/layout.html" %}
{% from "macros/elements.html" import render_chip, render_empty_state, render_icon %}
{% from "macros/phases.html" import PHASE_NAMES, render_phase_ring %}
{% block title %}{{ marker.label }}{% endblock %}
{% block actions %}
  {% if is_supervisor %}
    <a class="button" href="{{ path }}/position">{{ render_icon("pin") }}{{ "Place on plan" if marker.x is none else "Move pin" }}</a>
  {% endif %}
{% endblock %}
{% block content %}
  <div>
    <h2>{{ marker.label }}</h2>
    <p class="subtle">{{ [marker.device_type, marker.location, marker.circuit]|select|join(" · ") }}</p>
  </div>
  <div class="columns even">
    <div class="stack">
      <div class="card split device-phase">
        <div><p class="label">Phase</p><p class="figure">{{ PHASE_NAMES[marker.phase or "not_started"] }}</p></div>
        {{ render_phase_ring(marker.phase) }}
      </div>
      <div class="card flush">
        {% if marker.x is none %}
          <div class="row"><p class="row-body">This device isn’t on a plan yet.</p>{{ render_chip("Not placed", "warning") }}</div>
        {% else %}
          <div class="plan snapshot"><img src="/office/markers/{{ marker.id }}/snapshot" alt="The plan around {{ marker.label }}"></div>
        {% endif %}
        {% if sheet %}
          <a class="row" href="{{ project_url }}/progress?sheet_id={{ sheet.id }}">
            <div class="row-body"><strong>{{ sheet.sheet_number }}</strong><p class="subtle">{{ sheet.title }}</p></div>
            {{ render_icon("chevron-right") }}
          </a>
        {% endif %}
      </div>
    </div>
    {% if events %}
      <section class="card stack">
        <h3 class="label">Timeline</h3>
        <ol class="timeline">
          {% for event in events %}{% include "office/devices/event.html" %}{% endfor %}
        </ol>
      </section>
    {% else %}
      {{ render_empty_state("camera", "No updates yet", "The crew’s phase changes, notes and photos for this device appear here.") }}
    {% endif %}
  </div>
{% endblock %}
