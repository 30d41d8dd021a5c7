{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_empty_state, render_icon %}
{% from "office/standards/fields.html" import render_memory_fields with context %}
{% set groups = [
  ("standard", "Company standards", "bookmark", "No standards yet", "How your crews do the work: wire types, labels, spare capacity."),
  ("ahj_note", "AHJ notes", "building", "No AHJ notes yet", "What each inspector asks for, and the code edition they enforce."),
] %}
{% block title %}Standards and AHJs{% endblock %}
{% block content %}
  <div class="columns">
    <div class="stack">
      {% for kind, heading, icon, empty_title, empty_sentence in groups %}
        {% set entries = memories|selectattr("kind", "eq", kind)|list %}
        <section class="stack compact">
          <h2 class="label">{{ heading }}</h2>
          {% if entries %}
            <div class="card flush">
              {% for memory in entries %}
                <div class="row">
                  {{ render_icon(icon) }}
                  <div class="row-body">
                    <p class="multiline" id="memory-{{ memory.id }}">{{ memory.text }}</p>
                    <p class="subtle">{{ memory.author_name }} · {{ dates.format_timestamp(memory.created_at) }}</p>
                  </div>
                  {% if is_supervisor %}
                    <a class="button small" href="/office/standards/{{ memory.id }}" aria-describedby="memory-{{ memory.id }}">Edit</a>
                  {% endif %}
                </div>
              {% endfor %}
            </div>
          {% else %}
            {{ render_empty_state(icon, empty_title, empty_sentence) }}
          {% endif %}
        </section>
      {% endfor %}
    </div>
    <section class="stack compact">
      <h2 class="label">Add a standard or note</h2>
      <form class="card stack" method="post" action="/office/standards" autocomplete="off">
        <p class="subtle">The assistant applies these to everyone’s questions, here and on the phone.</p>
        {% if is_supervisor %}
          <input type="hidden" name="id" value="{{ memory_id }}">
          {{ render_memory_fields() }}
          <button class="button primary">{{ render_icon("add") }}Add</button>
        {% else %}
          <p>Ask a lead or a project manager to add or change one.</p>
        {% endif %}
      </form>
    </section>
  </div>
{% endblock %}
