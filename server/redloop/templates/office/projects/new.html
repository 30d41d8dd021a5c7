{% extends "office/layout.html" %}
{% block title %}New project{% endblock %}
{% block breadcrumb %}<a href="/office/projects">Projects</a>{% endblock %}
{% block content %}
  <form method="post" class="card stack narrow">
    {% include "office/projects/fields.html" %}
    <div class="actions"><button class="button primary">Create project</button><a class="button" href="/office/projects">Cancel</a></div>
  </form>
{% endblock %}
