{% extends "office/devices/layout.html" %}
{% from "macros/elements.html" import format_count, render_chip, render_empty_state, render_icon %}
{% from "macros/paging.html" import render_paging %}
{% set group_cards = {"placed": ("Placed", "pin"), "ambiguous": ("Ambiguous", "warning"), "not_found": ("Not found", "search")} %}
{% set reasons = {
  "repeated": "Printed more than once, on",
  "on_another_sheet": "Not on the listed sheet, but on",
  "only_mentioned": "Only in a note, legend or schedule, on",
  "not_found": "Not on any floor plan",
} %}
{% block title %}Review devices{% endblock %}
{% block actions %}
  <a class="button" href="{{ project_url }}/devices">Cancel</a>
  <form class="actions" method="post" action="{{ path }}">
    <button class="button primary">{{ render_icon("check") }}Save {{ format_count(device_count, "device") }}</button>
  </form>
{% endblock %}
{% block content %}
  <div>
    <h2>Review {{ device_import.file_name }}</h2>
    <p class="subtle">{{ "{:,} new, {:,} changed, {:,} unchanged".format(new_count, device_count - new_count - unchanged_count, unchanged_count) }}. Nothing is saved yet.</p>
  </div>
  <nav class="field-row" aria-label="Results">
    {% for name, rows in rows_by_group.items() %}
      {% set text, icon = group_cards[name] %}
      <a class="card split review-group" href="?group={{ name }}"{% if name == group %} aria-current="page"{% endif %}>
        <div><p class="label">{{ text }}</p><p class="figure">{{ "{:,}".format(rows|length) }}</p></div>
        <span class="icon-tile {{ name if rows else '' }}">{{ render_icon(icon) }}</span>
      </a>
    {% endfor %}
  </nav>
  {% if scanned_sheet_numbers and rows_by_group["not_found"] %}
    <p class="notice">{{ render_icon("warning") }}Scanned sheets have no text to search: {{ scanned_sheet_numbers|join(", ") }}.</p>
  {% endif %}
  {% if not shown_rows %}
    {{ render_empty_state(group_cards[group][1], "None", "No device of this list is " ~ group_cards[group][0]|lower ~ "." if group != "not_found" else "Every label of this list was found.") }}
  {% else %}
    {% if group == "placed" %}
      {% include "office/devices/review_plan.html" %}
    {% else %}
      <p class="subtle">These are saved without a pin. Afterwards, place each from the Devices tab by clicking on the plan.</p>
    {% endif %}
    <div class="card flush">
      <table class="device-table">
        <thead><tr><th>Row</th><th>Label</th><th>Type</th><th>Location</th><th>{{ "Result" if group == "placed" else "Reason" }}</th></tr></thead>
        <tbody>
          {% for row in item_page.items %}
            <tr>
              <td class="subtle row-number">{{ row.device.row_number }}</td>
              <th scope="row">{{ row.device.label }}</th>
              <td>{{ row.updated.device_type }}</td>
              <td>{{ row.updated.location }}</td>
              <td>
                {% if group != "placed" %}
                  {{ reasons[row.placement.outcome] }}
                  {% for plan_index in row.placement.candidates|map(attribute="plan_index")|unique %}
                    {{ sheets[device_import.sheet_ids[plan_index]].sheet_number }}{{ "" if loop.last else "," }}
                  {% endfor %}
                {% elif row.stored is none %}
                  {{ render_chip("New", "success") }}
                {% else %}
                  {{ render_chip("Unchanged") if row.stored == row.updated else render_chip("Changed", "info") }}
                  {% if row.updated.has_manual_position or not row.placement.position %}{{ render_chip("Pin kept") }}{% endif %}
                {% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {{ render_paging(item_page) }}
  {% endif %}
{% endblock %}
