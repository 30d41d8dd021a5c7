{% extends "office/devices/layout.html" %}
{% from "macros/elements.html" import render_chip, render_empty_state, render_icon %}
{% from "macros/fields.html" import render_input, render_select with context %}
{% from "macros/paging.html" import render_paging %}
{% from "macros/phases.html" import PHASE_NAMES, render_phase %}
{% block title %}Devices{% endblock %}
{% block actions %}{% if markers or criteria.model_fields_set %}{{ super() }}{% endif %}{% endblock %}
{% block content %}
  {% if unplaced_ids %}
    <div class="notice">
      {{ render_icon("warning") }}
      <p class="row-body">{{ "1 device isn’t" if unplaced_ids|length == 1 else "{:,} devices aren’t".format(unplaced_ids|length) }} on a plan yet.</p>
      {% if is_supervisor %}<a class="button small" href="{{ path }}/{{ unplaced_ids[0] }}/position">{{ render_icon("pin") }}Start placing</a>{% endif %}
    </div>
  {% endif %}
  {% if markers or criteria.model_fields_set %}
    <form class="device-filters" role="search">
      {{ render_input("query", "Search", criteria.query, type="search", required=false, maxlength=200, placeholder="Label, type, location or circuit") }}
      {{ render_select("phase", "Phase", PHASE_NAMES.items(), criteria.phase, "All phases", required=false) }}
      {{ render_select("sheet_id", "Sheet", sheet_numbers.items(), criteria.sheet_id, "All sheets", required=false) }}
      {{ render_select("is_placed", "Position", [(true, "Placed"), (false, "Not placed")], criteria.is_placed, "Placed or not", required=false) }}
      <button class="button">{{ render_icon("search") }}Search</button>
    </form>
  {% endif %}
  {% if markers %}
    <div class="card flush">
      <table class="device-table">
        <thead>
          <tr><th>Label</th><th>Type</th><th>Location</th><th>Circuit</th><th>Sheet</th><th>Phase</th>{% if is_supervisor %}<th><span class="visually-hidden">Position</span></th>{% endif %}</tr>
        </thead>
        <tbody>
          {% for marker in markers %}
            <tr>
              <th scope="row"><a class="row-link" href="{{ path }}/{{ marker.id }}">{{ marker.label }}</a></th>
              <td>{{ marker.device_type }}</td>
              <td>{{ marker.location }}</td>
              <td>{{ marker.circuit }}</td>
              <td><div class="actions">{{ sheet_numbers.get(marker.sheet_id, "") }}{% if marker.x is none %}{{ render_chip("Not placed", "warning") }}{% endif %}</div></td>
              <td>{{ render_phase(marker.phase) }}</td>
              {% if is_supervisor %}
                {% set action = "Place" if marker.x is none else "Move" %}
                <td class="row-action"><a href="{{ path }}/{{ marker.id }}/position" aria-label="{{ action }} {{ marker.label }}">{{ action }}</a></td>
              {% endif %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {{ render_paging(item_page) }}
  {% elif criteria.model_fields_set %}
    {% call render_empty_state("search", "No devices match", "Try other words, or clear the filters.") %}
      <a class="button" href="{{ path }}">Clear filters</a>
    {% endcall %}
  {% else %}
    {% call render_empty_state("pin", "No devices yet", "Once the office imports the device list, each device is pinned where its label is on the plans.") %}
      {% if is_manager %}<a class="button primary" href="{{ path }}/import">{{ render_icon("add") }}Import devices</a>{% endif %}
    {% endcall %}
  {% endif %}
{% endblock %}
