{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state %}
{% set explanations = {
  "capturing": "%s hasn’t finished this walk.",
  "uploading": "Photos and narration are still on their way from %s’s phone.",
  "drafting": "The report of %s’s walk is being drafted.",
  "failed": "Drafting failed. %s can try again on the phone, or write the report there.",
} %}
{% block title %}Site walk{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% call render_empty_state("camera", "No report yet", explanations[walk.status] % walk.author_name) %}
    <a class="button" href="{{ path }}">Check again</a>
  {% endcall %}
{% endblock %}
