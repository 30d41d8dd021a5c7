{% extends "office/devices/layout.html" %}
{% from "macros/elements.html" import render_chip, render_empty_state, render_icon %}
{% from "macros/fields.html" import render_input with context %}
{% block title %}Place {{ marker.label }}{% endblock %}
{% block head %}{{ super() }}{% if sheet %}<script type="module" src="/static/device-position.js"></script>{% endif %}{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% if sheet %}
    <div class="columns">
      <div class="stack compact">
        <div id="plan-viewport" class="card flush" tabindex="0" role="group" aria-label="Sheet {{ sheet.sheet_number }}">
          <div id="position-plan" class="plan">
            <img src="/office{{ sheet.image_url }}" alt="" width="{{ sheet.width }}" height="{{ sheet.height }}">
            <svg class="plan-overlay" aria-hidden="true">
              {% for sheet_id, position in candidates if sheet_id == sheet.id %}
                <circle class="candidate-ring" cx="{{ '{:.3%}'.format(position.x) }}" cy="{{ '{:.3%}'.format(position.y) }}" r="16"/>
              {% endfor %}
              <circle id="position-pin" r="9" visibility="hidden"/>
            </svg>
          </div>
        </div>
        <label class="actions label">Zoom <input id="zoom" type="range" min="1" max="5" step="0.5" value="1" autocomplete="off"></label>
      </div>
      <div class="stack">
        <form id="position-form" class="card stack" method="post" action="{{ path }}">
          <div>
            <h2>Place {{ marker.label }}</h2>
            <p class="subtle">{{ [marker.device_type, marker.location, marker.circuit]|select|join(" · ") }}</p>
          </div>
          <p>Click the device on the plan.{% if sheet.id in candidate_sheet_ids %} Rings show where its label is printed.{% endif %}</p>
          <input type="hidden" name="sheet_id" value="{{ sheet.id }}">
          <div class="split">
            {% for axis, text in [("x", "From left"), ("y", "From top")] %}
              <div class="row-body">{{ render_input(axis, text, marker[axis] if marker.sheet_id == sheet.id else none, type="number", min=0, max=1, step="any", placeholder="0 to 1") }}</div>
            {% endfor %}
          </div>
          <div class="actions">
            <button class="button primary">{{ render_icon("pin") }}Save position</button>
            {% if next_marker_id %}
              <a class="button" href="{{ project_url }}/devices/{{ next_marker_id }}/position">Skip</a>
            {% else %}
              <a class="button" href="{{ project_url }}/devices/{{ marker.id }}">Cancel</a>
            {% endif %}
          </div>
        </form>
        <nav class="card flush device-sheets" aria-label="Sheets">
          {% for other in sheets %}
            <a class="row" href="?sheet_id={{ other.id }}"{% if other.id == sheet.id %} aria-current="page"{% endif %}>
              <div class="row-body"><strong>{{ other.sheet_number }}</strong><p class="subtle">{{ other.title }}</p></div>
              {% if other.id in candidate_sheet_ids %}{{ render_chip("Label found", "info") }}{% endif %}
            </a>
          {% endfor %}
        </nav>
      </div>
    </div>
  {% else %}
    {% call render_empty_state("map", "No plans yet", "Add the project’s plans, then place " ~ marker.label ~ " on a sheet.") %}
      <a class="button" href="{{ project_url }}/plans">Go to Plans</a>
    {% endcall %}
  {% endif %}
{% endblock %}
