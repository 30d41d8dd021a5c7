{% from "macros/elements.html" import ROLE_NAMES, render_icon %}
{% from "macros/fields.html" import render_form_error with context %}
{% set sections = [
  ("projects", "Projects", "building"),
  ("assistant", "Assistant", "sparkles"),
  ("wiki", "Wiki", "book"),
  ("standards", "Standards and AHJs", "bookmark"),
] %}
{% set admin_sections = [("people", "People", "people"), ("company", "Company", "settings")] %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}{% block title_suffix %}{% endblock %} · Redloop</title>
    <link rel="icon" href="/static/mark.svg">
    {% for name in ["base", "office", "components", "forms", "content", "phases", "narrow"] %}
      <link rel="stylesheet" href="/static/{{ name }}.css">
    {% endfor %}
    <script type="module" src="/static/forms.js"></script>
    <script type="module" src="/static/navigation.js"></script>
    <script type="module" src="/static/uploads.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body class="office">
    <header class="sidebar">
      <a class="button skip-link" href="#content">Skip to content</a>
      <a class="brand" href="/office/projects"><img src="/static/mark.svg" alt="" width="40" height="40">Redloop</a>
      <nav aria-label="Office">
        {% for slug, name, icon in sections + (admin_sections if actor.role == "admin" else []) %}
          <a href="/office/{{ slug }}"{% if path.split("/")[2] == slug %} aria-current="page"{% endif %}>{{ render_icon(icon) }}{{ name }}</a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="/office/sign-out">
        <p><strong>{{ actor.name }}</strong><span>{{ ROLE_NAMES[actor.role] }}</span></p>
        <button aria-label="Sign out" title="Sign out">{{ render_icon("sign-out") }}</button>
      </form>
    </header>
    <main id="content">
      <div class="page-header">
        <div>
          <p class="label">{% block breadcrumb %}{{ company.name }}{% endblock %}</p>
          <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {% block tabs %}{% endblock %}
      {% if notice %}
        <p class="notice success" role="status">{{ render_icon("check") }}{{ notice }}</p>
      {% endif %}
      {{ render_form_error() }}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
