{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% from "office/plans/macros.html" import format_file_names %}
{% block title %}Upload failed{% endblock %}
{% block content %}
  <section class="card stack narrow">
    <div><h2>Upload failed</h2><p class="subtle">{{ format_file_names(plan_import) }}</p></div>
    <p class="notice" role="alert">{{ render_icon("warning") }}{{ plan_import.failure_message }}</p>
    <p>The project’s sheets haven’t changed.</p>
    <form class="actions" method="post" action="{{ import_url }}/discard">
      <button class="button primary" name="retry">Upload other files</button>
      <button class="button">Discard upload</button>
    </form>
  </section>
{% endblock %}
