{% extends "office/plans/layout.html" %}
{% from "office/plans/macros.html" import format_count, format_file_names %}
{% block title %}Preparing sheets{% endblock %}
{% block head %}{{ super() }}<meta http-equiv="refresh" content="2">{% endblock %}
{% block content %}
  <section class="card stack narrow">
    <div><h2>Preparing sheets</h2><p class="subtle">{{ format_file_names(plan_import) }}</p></div>
    <label class="figure" for="progress">{{ revisions|length }} of {{ format_count(pages|length, "page") }}</label>
    <progress id="progress" value="{{ revisions|length }}" max="{{ pages|length }}"></progress>
    <form class="split" method="post" action="{{ import_url }}/discard">
      <p class="subtle">You can leave this page. The upload will wait for your review under Plans.</p>
      <button class="button small">Cancel upload</button>
    </form>
  </section>
{% endblock %}
