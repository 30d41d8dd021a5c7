{% extends "office/devices/layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% from "macros/fields.html" import render_input with context %}
{% set column_descriptions = {
  "Label": "Required. As printed on the drawing.",
  "Type, Location, Circuit": "Shown to the crew with each device.",
  "Sheet": "Settles a label that is on two sheets, as at a match line.",
  "X, Y": "From 0 to 1, from the sheet’s top left. Only if you already have positions.",
} %}
{% block title %}Import devices{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% if not floor_plan_count %}
    <div class="notice">
      {{ render_icon("warning") }}
      <p class="row-body">This project has no floor plans yet, so its devices would come in unplaced.</p>
      <a class="button small" href="{{ project_url }}/plans/import">Upload plans first</a>
    </div>
  {% endif %}
  <div class="columns">
    <form class="card stack" method="post" enctype="multipart/form-data">
      <h2>Import devices</h2>
      <p>Each label is looked up on the floor plans and pinned where it’s printed. You review the result before anything is saved.</p>
      {{ render_input("file", "Device list", type="file", accept=".csv,.tsv,.txt,.xlsx", hint="CSV or XLSX, up to {} MB and {:,} rows.".format(limits.MAX_DEVICE_LIST_BYTES // limits.MEGABYTE, limits.MAX_DEVICE_LIST_ROW_COUNT)) }}
      <p class="subtle">Importing again updates devices by label. Progress, pins set by hand and devices missing from the new list are kept.</p>
      <div class="actions">
        <button class="button primary">{{ render_icon("upload") }}Upload and review</button>
        <a class="button" href="{{ project_url }}/devices">Cancel</a>
      </div>
    </form>
    <section class="stack compact">
      <h2 class="label">Columns</h2>
      <div class="card flush">
        {% for names, description in column_descriptions.items() %}
          <div class="row"><div class="row-body"><strong>{{ names }}</strong><p class="subtle">{{ description }}</p></div></div>
        {% endfor %}
      </div>
    </section>
  </div>
{% endblock %}
