{# Needs `project`. The path selects the current tab. #}
{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% set project_url = "/office/projects/" ~ project.id %}
{% set project_tabs = {"progress": "Progress", "plans": "Plans", "devices": "Devices", "rfis": "RFIs", "tasks": "Tasks", "walks": "Walks", "logs": "Logs", "team": "Team and contacts"} %}
{% block title_suffix %} · {{ project.name }}{% endblock %}
{% block breadcrumb %}<a href="/office/projects">Projects</a> · {{ project.site_city }}{% endblock %}
{% block heading %}{{ project.name }}{% endblock %}
{% block actions %}
  <a class="button" href="{{ project_url }}/devices.xlsx">{{ render_icon("download") }}Export</a>
  {% if is_manager %}
    <a class="button primary" href="{{ project_url }}/devices/import">{{ render_icon("add") }}Import devices</a>
  {% endif %}
{% endblock %}
{% block tabs %}
  <nav class="tabs" aria-label="Project">
    {% for slug, name in project_tabs.items() %}
      <a href="{{ project_url }}/{{ slug }}"{% if path.startswith(project_url ~ "/" ~ slug) %} aria-current="page"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
{% endblock %}
