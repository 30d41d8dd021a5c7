{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state %}
{% block title %}Import devices{% endblock %}
{% block head %}{% if device_import.status == "locating" %}<script type="module" src="/static/job-progress.js"></script>{% endif %}{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% if device_import.status == "locating" %}
    {% call render_empty_state("search", "Finding the labels", "Looking up " ~ device_import.file_name ~ " on the floor plans. The review opens when it’s ready.") %}
      <div id="job-progress"><progress aria-label="Finding the labels"></progress></div>
    {% endcall %}
  {% elif device_import.status == "failed" %}
    {% call render_empty_state("warning", "The plans couldn’t be searched", "Nothing was changed. Try again, and tell your admin if it keeps happening.") %}
      <a class="button primary" href="{{ project_url }}/devices/import">Try again</a>
    {% endcall %}
  {% else %}
    {% call render_empty_state("check", "Already saved", "The devices of " ~ device_import.file_name ~ " are in the project.") %}
      <a class="button" href="{{ project_url }}/devices">See the devices</a>
    {% endcall %}
  {% endif %}
{% endblock %}
