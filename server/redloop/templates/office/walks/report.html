{# The email's report template has inline styles, which the content security policy forbids. #}
{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% from "macros/records.html" import render_photo with context %}
{% block title %}{{ view.document.title }}{% endblock %}
{% block actions %}<a class="button primary" href="/office/walks/{{ walk.id }}/report.pdf">{{ render_icon("download") }}Download PDF</a>{% endblock %}
{% block content %}
  <div class="columns">
    <article class="card stack">
      <div><h2 class="report-title">{{ view.document.title }}</h2><p class="subtle">{{ view.byline }}</p></div>
      {% if view.document.summary %}<p class="multiline">{{ view.document.summary }}</p>{% endif %}
      {% if view.document.attention_items %}
        <section class="attention stack compact">
          <h3 class="actions">{{ render_icon("warning") }}Needs attention</h3>
          {% for item in view.document.attention_items %}<p class="multiline">{{ item }}</p>{% endfor %}
        </section>
      {% endif %}
      {% for section in view.document.sections %}
        <section class="stack compact">
          {% if section.heading %}<h3>{{ section.heading }}</h3>{% endif %}
          <div class="prose">{{ render_markdown(section.text) }}</div>
          <div class="photo-grid">
            {% for photo in section.photos %}
              <figure>{{ render_photo(photo.media_id, "Site photo") }}<figcaption class="subtle">{{ photo.caption }}</figcaption></figure>
            {% endfor %}
          </div>
        </section>
      {% endfor %}
    </article>
    <div class="stack">
      <p class="card actions subtle">
        {% include "office/walks/status.html" %}
        {% if walk.sent_at %}To {{ walk.recipient_name }} · {{ dates.format_timestamp(walk.sent_at) }}
        {% else %}Not sent yet, so it may still change.{% endif %}
      </p>
      {% if segments %}
        <section class="card stack compact">
          <h2 class="label">Narration</h2>
          {% for segment in segments %}
            <p class="subtle">{{ dates.format_timestamp(segment.taken_at) }}</p>
            <audio controls preload="metadata" src="/office/media/{{ segment.id }}/original" aria-label="Narration, part {{ loop.index }}"></audio>
            {% if segment.transcript %}<details><summary>Transcript</summary><p class="subtle">{{ segment.transcript }}</p></details>{% endif %}
          {% endfor %}
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
