{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import format_count %}
{% from "office/plans/macros.html" import format_file_names %}
{% block title %}Preparing sheets{% endblock %}
{% block head %}{{ super() }}<script type="module" src="/static/job-progress.js"></script>{% endblock %}
{% block content %}
  <section class="card stack narrow">
    <div><h2>Preparing sheets</h2><p class="subtle">{{ format_file_names(plan_import) }}</p></div>
    <div id="job-progress" class="stack compact" role="status">
      <label class="figure" for="progress">{{ revisions|length }} of {{ format_count(pages|length, "page") }}</label>
      <progress id="progress" value="{{ revisions|length }}" max="{{ pages|length }}"></progress>
    </div>
    <form class="split" method="post" action="{{ import_url }}/discard">
      <p class="subtle">You can leave this page. The upload will wait for your review under Plans.</p>
      <button class="button small">Cancel upload</button>
    </form>
  </section>
{% endblock %}
