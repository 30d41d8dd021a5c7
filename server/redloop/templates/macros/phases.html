{% set PHASE_NAMES = {"not_started": "Not started", "box_set": "Box set", "wire_run": "Wire run", "trimmed": "Trimmed", "done": "Done"} %}

{# In these macros a `phase` of none means "not_started". #}
{% macro render_phase_ring(phase) -%}
  <svg class="phase-ring" aria-hidden="true"><use href="/static/phases.svg#{{ phase or 'not_started' }}"/></svg>
{%- endmacro %}

{% macro render_phase(phase) -%}
  <span class="phase">{{ render_phase_ring(phase) }}{{ PHASE_NAMES[phase or "not_started"] }}</span>
{%- endmacro %}

{# Goes inside `<svg class="plan-overlay">`; `x` and `y` are fractions of the sheet. #}
{% macro render_pin(x, y, phase, title) -%}
  <use class="pin" href="/static/phases.svg#{{ phase or 'not_started' }}" x="{{ (x * 100)|round(3) }}%" y="{{ (y * 100)|round(3) }}%" width="22" height="22"><title>{{ title }}</title></use>
{%- endmacro %}

{# SVG attributes give the widths, because the content security policy forbids inline styles. #}
{% macro render_phase_bar(phase_counts) %}
  {% set counts = phase_counts.model_dump(by_alias=false) %}
  {% set marker_count = counts.values()|sum %}
  {% set bar = namespace(offset=0) %}
  <svg class="phase-bar" role="img" aria-label="{% for phase, count in counts.items() %}{{ PHASE_NAMES[phase] }}: {{ count }}. {% endfor %}">
    {% for phase, count in counts.items()|reverse if count %}
      <rect class="{{ phase }}" x="{{ bar.offset * 100 / marker_count }}%" y="-2" width="{{ count * 100 / marker_count }}%" height="12"/>
      {% set bar.offset = bar.offset + count %}
    {% endfor %}
  </svg>
{% endmacro %}
