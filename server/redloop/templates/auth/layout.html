<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Redloop</title>
    <link rel="icon" href="/static/mark.svg">
    <link rel="stylesheet" href="/static/base.css">
  </head>
  <body>
    <main class="account-page">
      <p class="brand"><img src="/static/mark.svg" alt="" width="40" height="40">Redloop</p>
      <section class="card stack">
        <h1>{{ self.title() }}</h1>
        {% block content %}{% endblock %}
      </section>
      {% block footer %}{% endblock %}
    </main>
  </body>
</html>
