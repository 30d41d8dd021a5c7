{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_confirmed_action %}
{% from "macros/fields.html" import render_textarea with context %}
{% from "macros/records.html" import render_message with context %}
{% block title %}{{ task.title }}{% endblock %}
{% block actions %}
  {% if is_manager %}
    {{ render_confirmed_action("%s/tasks/%s/delete" % (project_url, task.id), "Delete task", "Delete this task?", "It disappears from the crew’s phones, with its comments.") }}
  {% endif %}
{% endblock %}
{% block content %}
  <div class="columns">
    <div class="stack">
      <div class="card flush">{% include "office/tasks/row.html" %}</div>
      {% for comment in comments %}{{ render_message(comment.user_name, comment.at, comment.text) }}{% endfor %}
      <form method="post" action="{{ project_url }}/tasks/{{ task.id }}/comments" class="card stack">
        {{ render_textarea("text", "Comment", rows=3) }}
        <div class="actions"><button class="button">Add comment</button></div>
      </form>
    </div>
    {% if is_manager %}
      <form method="post" action="{{ project_url }}/tasks/{{ task.id }}" class="card stack">
        <h2>Edit task</h2>
        {% include "office/tasks/fields.html" %}
        <button class="button primary">Save task</button>
      </form>
    {% endif %}
  </div>
{% endblock %}
