{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state %}
{% from "macros/paging.html" import render_paging %}
{% from "macros/records.html" import render_record_row with context %}
{% block title %}Walks{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% if walks %}
    <div class="card flush">
      {% for walk, entry in walks %}
        {% call render_record_row(project_url ~ "/" ~ entry.path, entry.title, walk.author_name ~ " · " ~ dates.format_timestamp(entry.at), entry.icon, entry.photo_id) %}
          {% include "office/walks/status.html" %}
        {% endcall %}
      {% endfor %}
    </div>
  {% else %}
    {{ render_empty_state("camera", "No walks yet", "When someone walks the site with the app, the report appears here.") }}
  {% endif %}
  {% if walks %}{{ render_paging(item_page) }}{% endif %}
{% endblock %}
