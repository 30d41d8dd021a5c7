{% from "macros/elements.html" import render_chip, render_icon %}
<form class="row" method="post" action="{{ project_url }}/tasks/{{ task.id }}/completion">
  <button class="task-toggle" name="done" value="{{ not task.done }}" aria-pressed="{{ task.done|lower }}" aria-label="Done: {{ task.title }}">{{ render_icon("check") }}</button>
  <div class="row-body">
    <a class="row-link" href="{{ project_url }}/tasks/{{ task.id }}">{{ task.title }}</a>
    <p class="subtle">
      {{ task.assignee_name }}
      {% if task.done_at %}· Done: {{ dates.format_timestamp(task.done_at) }}
      {% elif task.due_date %}· Due: {{ dates.format_date(task.due_date) }}{% endif %}
    </p>
  </div>
  {% if not task.done and task.due_date and task.due_date < dates.get_today() %}{{ render_chip("Overdue", "warning") }}{% endif %}
</form>
