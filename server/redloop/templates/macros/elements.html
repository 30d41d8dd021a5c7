{% set ROLE_NAMES = {"tech": "Tech", "lead": "Lead", "pm": "Project manager", "admin": "Admin"} %}

{% macro format_count(count, noun) -%}
  {{ "{:,}".format(count) }} {{ noun }}{{ "" if count == 1 else "s" }}
{%- endmacro %}

{# `name` is the id of a symbol in static/icons.svg. #}
{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{# `tone` is info, success or warning. A warning always has an icon. #}
{% macro render_chip(text, tone="", icon="") -%}
  <span class="chip {{ tone }}">{% if icon or tone == "warning" %}{{ render_icon(icon or "warning") }}{% endif %}{{ text }}</span>
{%- endmacro %}

{# The body of a `call` block is the next action. #}
{% macro render_empty_state(icon, title, sentence) %}
  <section class="card empty-state">
    <span class="icon-tile">{{ render_icon(icon) }}</span>
    <h2>{{ title }}</h2>
    <p class="subtle">{{ sentence }}</p>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </section>
{% endmacro %}

{# A button that posts to `url` only after the user confirms. #}
{% macro render_confirmed_action(url, label, question, consequence) %}
  <button type="button" class="button" popovertarget="{{ url }}">{{ label }}</button>
  <div id="{{ url }}" class="card confirmation" popover role="alertdialog" aria-label="{{ question }}">
    <form method="post" action="{{ url }}" class="stack">
      <h2>{{ question }}</h2>
      <p>{{ consequence }}</p>
      <div class="actions">
        <button class="button primary">Yes, {{ label|lower }}</button>
        <button type="button" class="button" popovertarget="{{ url }}">Cancel</button>
      </div>
    </form>
  </div>
{% endmacro %}
