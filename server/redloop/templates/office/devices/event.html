{% from "macros/elements.html" import render_chip, render_icon %}
{% from "macros/phases.html" import PHASE_NAMES, render_phase_ring %}
{% from "macros/records.html" import render_photos with context %}
{% set step = phase_order.index(event.to_phase) - phase_order.index(event.from_phase) %}
{% set phase_name = PHASE_NAMES[event.to_phase or "not_started"] %}
{% if step > 0 %}
  {% set icon, title = render_phase_ring(event.to_phase), phase_name %}
{% elif step < 0 %}
  {% set icon, title = render_icon("undo"), "Stepped back to " ~ phase_name %}
{% else %}
  {% set icon, title = render_icon("chat"), "Note" %}
{% endif %}
<li{% if step < 0 %} class="rollback"{% endif %}>
  {{ icon }}
  <div class="stack compact">
    <div>
      <p class="actions"><strong>{{ title }}</strong>{% if event.is_superseded %}{{ render_chip("Superseded") }}{% endif %}</p>
      <p class="subtle">{{ event.user_name }} · {{ dates.format_timestamp(event.at) }}</p>
      {% if event.is_superseded %}<p class="subtle">Another update arrived first.</p>{% endif %}
    </div>
    {% if event.note %}<p class="multiline">{{ event.note }}</p>{% endif %}
    {{ render_photos(event.photo_keys, event.user_name) }}
  </div>
</li>
