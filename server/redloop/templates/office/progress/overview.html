{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state, render_icon %}
{% from "macros/phases.html" import PHASE_NAMES, render_phase_bar, render_phase_ring %}
{% from "macros/records.html" import render_record_row with context %}
{% macro render_progress(name, title, counts) %}
  <div class="row-body stack compact">
    <p class="split sheet-summary"><strong>{{ name }}</strong><span class="row-body subtle">{{ title }}</span><span>{{ counts.progress_percent }}%</span></p>
    {{ render_phase_bar(counts) }}
  </div>
{% endmacro %}
{% block title %}Progress{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/progress.css">{% endblock %}
{% block actions %}{% if sheet or progress.phase_counts.marker_count %}{{ super() }}{% endif %}{% endblock %}
{% block content %}
  <nav class="phase-cards" aria-label="Devices by phase">
    {% for phase, count in progress.phase_counts %}
      <a class="card split" href="{{ project_url }}/devices?phase={{ phase }}"><div><p class="label">{{ PHASE_NAMES[phase] }}</p><p class="figure">{{ "{:,}".format(count) }}</p></div>{{ render_phase_ring(phase) }}</a>
    {% endfor %}
  </nav>
  <div class="columns">
    {% if sheet %}
      <div class="card flush">
        {% with overlay_width = 900 %}{% include "office/progress/plan.html" %}{% endwith %}
        <a class="plan-badge" href="{{ project_url }}/progress/{{ sheet.id }}" aria-label="Enlarge {{ sheet.sheet_number }}">{{ sheet.sheet_number }}{{ render_icon("expand") }}</a>
      </div>
    {% else %}
      {% call render_empty_state("map", "No floor plans yet", "Once the plans and the device list are in, each device shows its phase here.") %}
        {% if is_manager %}<a class="button primary" href="{{ project_url }}/plans/import">{{ render_icon("upload") }}Upload plans</a>{% endif %}
      {% endcall %}
    {% endif %}
    <div class="stack">
      {% if sheet or progress.phase_counts.marker_count %}
        <section class="stack compact">
          <div class="split"><h2 class="label">By sheet</h2><p class="label">{{ progress.phase_counts.progress_percent }}% done overall</p></div>
          <div class="card flush">
            {% for listed_sheet, counts in progress.counts_by_sheet.items() %}
              <a class="row" href="?sheet_id={{ listed_sheet.id }}"{% if listed_sheet == sheet %} aria-current="true"{% endif %}>{{ render_progress(listed_sheet.sheet_number, listed_sheet.title, counts) }}</a>
            {% endfor %}
            {% if progress.counts_without_sheet.marker_count %}
              <a class="row" href="{{ project_url }}/devices?is_placed=false">{{ render_progress("Not on a sheet", "", progress.counts_without_sheet) }}</a>
            {% endif %}
          </div>
        </section>
      {% endif %}
      <section class="stack compact">
        <h2 class="label">From the field</h2>
        <div class="card flush">
          {% for entry in activity %}
            {{ render_record_row(project_url ~ "/" ~ entry.path, entry.title, dates.format_timestamp(entry.at), entry.icon, entry.photo_id) }}
          {% else %}
            <p class="row subtle">The crew’s walks, logs and RFIs appear here.</p>
          {% endfor %}
        </div>
      </section>
    </div>
  </div>
{% endblock %}
