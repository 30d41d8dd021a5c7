{% from "macros/fields.html" import render_input, render_select with context %}
{{ render_input("title", "Task", task and task.title, autocomplete="off") }}
{{ render_select("assignee_id", "Assigned to", assignee_names.items(), task and task.assignee_id, blank_text="Choose someone", hint="" if assignee_names else "Add people under Team and contacts first.") }}
{{ render_input("due_date", "Due date", task and task.due_date, type="date", required=false, hint="Optional.") }}
