{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_confirmed_action %}
{% from "office/standards/fields.html" import render_memory_fields with context %}
{% set kind_name = "standard" if memory.kind == "standard" else "AHJ note" %}
{% block title %}Edit {{ kind_name }}{% endblock %}
{% block breadcrumb %}<a href="/office/standards">Standards and AHJs</a>{% endblock %}
{% block actions %}
  {{ render_confirmed_action("/office/standards/" ~ memory.id ~ "/delete", "Delete", "Delete this " ~ kind_name ~ "?", "The assistant will stop applying it for everyone in the company.") }}
{% endblock %}
{% block content %}
  <form class="card stack narrow" method="post" action="/office/standards/{{ memory.id }}">
    {{ render_memory_fields(memory.kind, memory.text) }}
    <div class="actions">
      <button class="button primary">Save</button>
      <a class="button" href="/office/standards">Cancel</a>
    </div>
  </form>
{% endblock %}
