{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import format_count, render_confirmed_action %}
{% from "macros/fields.html" import render_input, render_select with context %}
{% from "office/plans/macros.html" import KIND_OPTIONS %}
{% block title %}{{ sheet.sheet_number }}{% endblock %}
{% block content %}
  {% set sheet_url = project_url ~ "/plans/sheets/" ~ sheet.id %}
  <div class="columns">
    <a class="card flush plan" href="/office{{ sheet.image_url }}">
      <img src="/office{{ sheet.image_url }}" width="{{ sheet.width }}" height="{{ sheet.height }}" alt="Sheet {{ sheet.sheet_number }} at full size">
    </a>
    <div class="stack">
      <section class="card stack">
        <div>
          <h2>{{ sheet.sheet_number }}</h2>
          <p class="subtle">{{ sheet.title ~ " · " if sheet.title else "" }}{{ format_count(marker_count, "device") }}</p>
        </div>
        {% if is_manager %}
          <form class="stack" method="post" action="{{ sheet_url }}">
            {{ render_input("sheet_number", "Sheet number", sheet.sheet_number) }}
            {{ render_input("title", "Title", sheet.title, required=false) }}
            {{ render_select("kind", "Kind", KIND_OPTIONS, sheet.kind, hint="Imported devices are placed on floor plans only.") }}
            <div class="actions">
              <button class="button primary">Save sheet</button>
              <a class="button" href="{{ project_url }}/plans">Cancel</a>
            </div>
          </form>
        {% endif %}
      </section>
      {% if is_manager %}
        <div class="actions">
          <a class="button" href="{{ project_url }}/plans/import">Upload a revision</a>
          {% if not marker_count %}
            {{ render_confirmed_action(sheet_url ~ "/delete", "Remove", "Remove " ~ sheet.sheet_number ~ "?", "It disappears from the crew’s phones too.") }}
          {% endif %}
        </div>
      {% endif %}
    </div>
  </div>
{% endblock %}
