{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_confirmed_action %}
{% block title %}{{ article.title }}{% endblock %}
{% block breadcrumb %}<a href="/office/wiki">Wiki</a> · {{ dates.format_timestamp(article.updated_at) }}{% endblock %}
{% block actions %}
  {% if is_supervisor %}
    {{ render_confirmed_action(path ~ "/delete", "Delete article", "Delete this article?", "It disappears from the crew’s phones. This can’t be undone.") }}
    <a class="button primary" href="{{ path }}/edit">Edit article</a>
  {% endif %}
{% endblock %}
{% block content %}
  {# The service sanitized `body_html` when it saved the article. #}
  <article class="card prose narrow">{{ article.body_html|safe }}</article>
{% endblock %}
