{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_chip, render_empty_state %}
{% from "macros/paging.html" import render_paging %}
{% from "macros/records.html" import render_photos with context %}
{% block title %}Logs{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% for log in logs %}
    <article id="log-{{ log.id }}" class="card stack compact narrow">
      <div class="page-header">
        <div><h2>{{ dates.format_date(log.date) }}</h2><p class="subtle">{{ log.author_name }}</p></div>
        <p class="actions">{{ render_chip("Crew of %d" % log.crew_count) }}<span class="subtle">{{ log.weather }}</span></p>
      </div>
      {% if log.notes %}<p class="multiline">{{ log.notes }}</p>{% endif %}
      {{ render_photos(log.photo_keys, log.author_name) }}
    </article>
  {% else %}
    {{ render_empty_state("document", "No daily logs yet", "Logs that the crew writes in the app appear here.") }}
  {% endfor %}
  {% if logs %}{{ render_paging(item_page) }}{% endif %}
{% endblock %}
