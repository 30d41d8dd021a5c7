{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import format_count, render_chip, render_confirmed_action %}
{% from "macros/fields.html" import render_input, render_select with context %}
{% from "office/plans/macros.html" import KIND_OPTIONS, render_thumbnail %}
{% block title %}Review sheets{% endblock %}
{% block content %}
  <div>
    <h2>Review {{ format_count(pages|length, "sheet") }}</h2>
    <p class="subtle">Check each number, title and kind. A number that the project already has replaces that sheet’s drawing and keeps its devices.</p>
  </div>
  <div>
    <form id="review" class="card flush" method="post" action="{{ import_url }}" data-confirm-discard{{ " data-unsaved" if form.is_submitted else "" }}>
      {% for page in pages %}
        {% set prefix = "pages." ~ page.page_number ~ "." %}
        {% set revision = revisions[page.page_number] %}
        {% set current_sheet = current_sheets[page.page_number] %}
        <div class="row review-page" role="group" aria-label="Page {{ page.page_number }}">
          <a href="/office/sheet-revisions/{{ revision.id }}/overview" target="_blank" aria-label="Open page {{ page.page_number }} at full size">{{ render_thumbnail(revision.id) }}</a>
          <div class="stack compact">
            <div class="actions">
              <strong>Page {{ page.page_number }}</strong>
              <span class="subtle">{{ page.file_name }}</span>
              {% if current_sheet %}
                {{ render_chip("New revision of " ~ current_sheet.sheet_number, "info") }}
                {% if (revision.width, revision.height) != (current_sheet.width, current_sheet.height) %}
                  {{ render_chip("Size changed: check the pins", "warning") }}
                {% endif %}
              {% elif page.sheet_number %}
                {{ render_chip("New sheet", "success") }}
              {% else %}
                {{ render_chip("No number found", "warning") }}
              {% endif %}
            </div>
            <div class="review-fields">
              {{ render_input(prefix ~ "sheet_number", "Sheet number", page.sheet_number, required=false) }}
              {{ render_input(prefix ~ "title", "Title", page.title, required=false) }}
              {{ render_select(prefix ~ "kind", "Kind", KIND_OPTIONS + [("", "Leave this page out")], page.kind, required=false) }}
            </div>
          </div>
        </div>
      {% endfor %}
    </form>
    <div class="actions review-actions">
      <button class="button primary" form="review">Save sheets</button>
      {{ render_confirmed_action(import_url ~ "/discard", "Discard upload", "Discard this upload?", "The project’s sheets stay as they are.") }}
    </div>
  </div>
{% endblock %}
