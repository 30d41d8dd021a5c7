{% extends "office/layout.html" %}
{% from "macros/fields.html" import render_input, render_textarea with context %}
{% block title %}{{ "Edit article" if article else "New article" }}{% endblock %}
{% block breadcrumb %}<a href="/office/wiki">Wiki</a>{% endblock %}
{% block content %}
  <div class="columns even">
    <form method="post" class="card stack">
      {% if article %}<input type="hidden" name="base_updated_at" value="{{ article.updated_at.isoformat() }}">{% endif %}
      {{ render_input("title", "Title", article and article.title, autocomplete="off") }}
      {{ render_textarea("body_markdown", "Text", article.body_markdown if article else "", rows=22, class="markdown-source", hint="Markdown works: ## Heading, **bold**, - list, 1. steps, and tables.") }}
      <div class="actions">
        <button class="button primary">Save article</button>
        <button class="button" name="preview" formnovalidate>Preview</button>
        <a class="button" href="/office/wiki{{ '/' ~ article.id if article else '' }}">Cancel</a>
      </div>
    </form>
    <section class="card stack compact">
      <h2 class="label">Preview</h2>
      {% if preview %}<div class="prose">{{ preview }}</div>{% else %}<p class="subtle">Choose Preview to see the article as the crew will.</p>{% endif %}
    </section>
  </div>
{% endblock %}
