{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_empty_state, render_icon %}
{% from "macros/records.html" import render_record_row with context %}
{% block title %}Wiki{% endblock %}
{% block actions %}
  {% if is_supervisor %}<a class="button primary" href="/office/wiki/new">{{ render_icon("add") }}New article</a>{% endif %}
{% endblock %}
{% block content %}
  {% if articles or query %}
    <form class="split narrow" role="search">
      <input class="row-body" type="search" name="query" value="{{ query }}" maxlength="200" aria-label="Search articles" placeholder="Search articles">
      <button class="button">{{ render_icon("search") }}Search</button>
    </form>
  {% endif %}
  {% if articles %}
    <div class="card flush narrow">
      {% for article in articles %}{{ render_record_row("/office/wiki/" ~ article.id, article.title, "Updated: " ~ dates.format_timestamp(article.updated_at), "book") }}{% endfor %}
    </div>
  {% elif query %}
    {% call render_empty_state("search", "No match", "No article mentions “%s”." % query) %}<a class="button" href="/office/wiki">Show all articles</a>{% endcall %}
  {% else %}
    {{ render_empty_state("book", "No articles yet", "Procedures and checklists written here are on every crew member’s phone.") }}
  {% endif %}
{% endblock %}
