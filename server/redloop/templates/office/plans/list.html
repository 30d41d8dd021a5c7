{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import format_count, render_chip, render_empty_state, render_icon %}
{% from "office/plans/macros.html" import format_file_names, render_thumbnail %}
{% set STATUS_CHIPS = {"rendering": ("Preparing sheets", ""), "ready": ("Ready to review", "info"), "failed": ("Failed", "warning")} %}
{% block title %}Plans{% endblock %}
{% block actions %}
  {% if is_manager and sheets %}
    <a class="button{{ ' primary' if marker_counts else '' }}" href="{{ project_url }}/plans/import">{{ render_icon("upload") }}Upload plans</a>
    {% if not marker_counts %}
      <a class="button primary" href="{{ project_url }}/devices/import">{{ render_icon("add") }}Import devices</a>
    {% endif %}
  {% endif %}
{% endblock %}
{% block content %}
  {% if is_manager and open_imports %}
    <section class="card flush" aria-label="Unfinished uploads">
      {% for plan_import in open_imports %}
        <a class="row" href="{{ project_url }}/plans/imports/{{ plan_import.id }}">
          <span class="icon-tile">{{ render_icon("document") }}</span>
          <div class="row-body">
            <strong>{{ format_file_names(plan_import) }}</strong>
            <p class="subtle">{{ dates.format_timestamp(plan_import.created_at) }}</p>
          </div>
          {{ render_chip(*STATUS_CHIPS[plan_import.status]) }}
          {{ render_icon("chevron-right") }}
        </a>
      {% endfor %}
    </section>
  {% endif %}
  {% if sheets %}
    <div class="card-grid">
      {% for sheet in sheets %}
        <a class="card flush" href="{{ project_url }}/plans/sheets/{{ sheet.id }}">
          {{ render_thumbnail(sheet.revision_id) }}
          <div class="row">
            <div class="row-body"><h2>{{ sheet.sheet_number }}</h2><p class="subtle">{{ sheet.title }}</p></div>
            {% if sheet.id in marker_counts %}
              {{ render_chip(format_count(marker_counts[sheet.id], "device"), "info") }}
            {% else %}
              {{ render_chip("Floor plan" if sheet.kind == "floor_plan" else "Other") }}
            {% endif %}
          </div>
        </a>
      {% endfor %}
    </div>
  {% elif is_manager %}
    {% call render_empty_state("map", "No plans yet", "Upload the plan set as a PDF. Every phone on the team downloads its sheets for work without signal.") %}
      <a class="button primary" href="{{ project_url }}/plans/import">{{ render_icon("upload") }}Upload plans</a>
    {% endcall %}
  {% else %}
    {{ render_empty_state("map", "No plans yet", "Ask the project manager to upload the plan set.") }}
  {% endif %}
{% endblock %}
