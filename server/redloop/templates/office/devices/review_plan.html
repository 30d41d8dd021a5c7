{% from "macros/elements.html" import render_chip %}
{% set sheet = sheets[sheet_id] %}
<div class="columns">
  <div class="card flush">
    <div class="plan">
      <img src="/office{{ sheet.image_url }}" alt="Sheet {{ sheet.sheet_number }}" width="{{ sheet.width }}" height="{{ sheet.height }}">
      <svg class="plan-overlay" role="img" aria-label="{{ shown_rows|length }} placed on this sheet">
        {% for row in shown_rows %}
          <circle class="review-pin" cx="{{ '{:.3%}'.format(row.updated.x) }}" cy="{{ '{:.3%}'.format(row.updated.y) }}" r="0.8%"><title>{{ row.device.label }}</title></circle>
        {% endfor %}
      </svg>
    </div>
  </div>
  <section class="stack compact">
    <h2 class="label">By sheet</h2>
    <div class="card flush device-sheets">
      {% for other in sheets.values() if other.id in placed_counts %}
        <a class="row" href="?group=placed&amp;sheet_id={{ other.id }}"{% if other.id == sheet_id %} aria-current="page"{% endif %}>
          <div class="row-body"><strong>{{ other.sheet_number }}</strong><p class="subtle">{{ other.title }}</p></div>
          {{ render_chip(placed_counts[other.id]) }}
        </a>
      {% endfor %}
    </div>
  </section>
</div>
