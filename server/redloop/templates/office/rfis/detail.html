{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_chip, render_icon %}
{% from "macros/fields.html" import render_photo_input, render_textarea with context %}
{% from "macros/records.html" import render_message with context %}
{% block title %}RFI {{ rfi.number }}{% endblock %}
{% block actions %}
  {% if is_supervisor %}
    <form method="post" action="{{ project_url }}/rfis/{{ rfi.id }}/status" class="actions">
      {% for status, label in [("open", "Reopen"), ("answered", "Mark answered"), ("closed", "Close RFI")] if status != rfi.status %}
        <button class="button" name="status" value="{{ status }}">{{ label }}</button>
      {% endfor %}
    </form>
  {% endif %}
{% endblock %}
{% block content %}
  <div class="actions"><h2>RFI {{ rfi.number }}: {{ rfi.subject }}</h2>{% include "office/rfis/status.html" %}</div>
  <div class="columns">
    <div class="stack">
      {{ render_message(rfi.author_name, rfi.raised_at, rfi.question) }}
      {% for response in responses %}{{ render_message(response.user_name, response.at, response.text, response.photo_keys) }}{% endfor %}
      <form method="post" action="{{ project_url }}/rfis/{{ rfi.id }}" enctype="multipart/form-data" class="card stack">
        <input type="hidden" name="id" value="{{ response_id }}">
        {{ render_textarea("text", "Your response", required=false) }}
        {{ render_photo_input() }}
        <div class="actions"><button class="button primary">Add response</button></div>
      </form>
    </div>
    <div class="stack">
      <div class="card flush">
        {% if rfi.snapshot_url %}<div class="plan snapshot"><img src="/office{{ rfi.snapshot_url }}" alt="The plan around the RFI’s pin"></div>{% endif %}
        {% if rfi.marker_id %}
          <a class="row" href="{{ project_url }}/devices/{{ rfi.marker_id }}"><p class="row-body subtle">{{ location }}</p>{{ render_icon("chevron-right") }}</a>
        {% else %}
          <p class="row subtle">{{ location }}</p>
        {% endif %}
      </div>
      {% if emails %}
        <section class="stack compact">
          <h3 class="label">Emails</h3>
          <div class="card flush">
            {% for email in emails %}
              <div class="row">
                <div class="row-body">
                  <p>{{ email.recipients|join(", ") }}</p>
                  <p class="subtle">{{ email.user_name }} · {{ dates.format_timestamp(email.sent_at or email.created_at) }}</p>
                  {% if email.refused_recipients %}<p class="field-error">Refused: {{ email.refused_recipients|join(", ") }}</p>{% endif %}
                </div>
                {% if email.status == "sent" %}{{ render_chip("Sent", "success") }}
                {% elif email.status == "queued" %}{{ render_chip("Sending", "info") }}
                {% else %}{{ render_chip("May have been sent" if email.failure == "may_have_been_sent" else "Not sent", "warning") }}{% endif %}
              </div>
            {% endfor %}
          </div>
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
