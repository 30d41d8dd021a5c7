{% from "macros/fields.html" import render_select, render_textarea with context %}
{% macro render_memory_fields(kind="standard", text="") %}
  {{ render_select("kind", "Kind", [("standard", "Company standard"), ("ahj_note", "AHJ note")], kind) }}
  {{ render_textarea("text", "What to remember", text, rows=5, hint="One rule each. Start an AHJ note with the jurisdiction’s name.") }}
{% endmacro %}
