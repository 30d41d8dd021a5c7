{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state %}
{% block title %}Tasks{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  <div class="columns">
    {% if tasks %}
      <div class="card flush">{% for task in tasks %}{% include "office/tasks/row.html" %}{% endfor %}</div>
    {% else %}
      {{ render_empty_state("check", "No tasks yet", "Tasks that the PM adds here appear on the crew’s phones.") }}
    {% endif %}
    {% if is_manager %}
      <form method="post" action="{{ project_url }}/tasks" class="card stack">
        <h2>New task</h2>
        {% with task = none %}{% include "office/tasks/fields.html" %}{% endwith %}
        <button class="button primary">Add task</button>
      </form>
    {% endif %}
  </div>
{% endblock %}
