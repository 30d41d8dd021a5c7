{% from "macros/elements.html" import format_count %}
{% set KIND_OPTIONS = [("floor_plan", "Floor plan"), ("other", "Other (riser, details)")] %}

{% macro format_file_names(plan_import) -%}
  {{ plan_import.file_names[0] }}
  {%- if plan_import.file_names|length > 1 %} and {{ format_count(plan_import.file_names|length - 1, "more file") }}{% endif %}
{%- endmacro %}

{% macro render_thumbnail(revision_id) -%}
  <img class="sheet-thumbnail" src="/office/sheet-revisions/{{ revision_id }}/thumbnail" alt="" loading="lazy">
{%- endmacro %}
