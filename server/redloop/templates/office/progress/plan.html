{% from "macros/phases.html" import PHASE_NAMES, render_pin %}
<div class="plan">
  <img src="/office{{ sheet.image_url }}" alt="{{ sheet.sheet_number }}, {{ sheet.title }}, with a pin for each device" width="{{ sheet.width }}" height="{{ sheet.height }}">
  <svg class="plan-overlay" aria-hidden="true" viewBox="0 0 {{ overlay_width }} {{ overlay_width * sheet.height / sheet.width }}">
    {# The Devices tab has the same links for keyboards and screen readers. #}
    {% for pin in pins %}
      <a href="{{ project_url }}/devices/{{ pin.marker_id }}" tabindex="-1">{{ render_pin(pin.x, pin.y, pin.phase, "%s: %s" % (pin.label, PHASE_NAMES[pin.phase or "not_started"])) }}</a>
    {% endfor %}
  </svg>
</div>
