{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_confirmed_action %}
{% from "macros/fields.html" import render_input with context %}
{% block title %}{{ "Edit contact" if contact else "Add contact" }}{% endblock %}
{% block actions %}
  {% if contact %}
    {{ render_confirmed_action(project_url ~ "/team/contact/delete?email=" ~ contact.email|urlencode, "Remove contact", "Remove %s?" % contact.name, "The crew will no longer be offered this contact for RFI emails.") }}
  {% endif %}
{% endblock %}
{% block content %}
  <form method="post" class="card stack narrow">
    <h2>{{ self.title() }}</h2>
    {{ render_input("name", "Name", contact.get("name"), autocomplete="off") }}
    {{ render_input("email", "Email", contact.get("email"), type="email", autocomplete="off") }}
    {{ render_input("role", "Role on the job", contact.get("role"), required=false, hint="Optional. For example, general contractor or engineer of record.") }}
    <div class="actions"><button class="button primary">Save contact</button><a class="button" href="{{ project_url }}/team">Cancel</a></div>
  </form>
{% endblock %}
