{% extends "office/layout.html" %}
{% block title %}Link for {{ user.name }}{% endblock %}
{% block head %}<script type="module" src="/static/copy-link.js"></script>{% endblock %}
{% block breadcrumb %}<a href="/office/people">People</a>{% endblock %}
{% block content %}
  <section class="card stack narrow">
    <p>Copy this link and send it to {{ user.name }} only, for example by text message. Whoever opens it chooses the password for <strong>{{ user.email }}</strong>.</p>
    <code class="copyable">{{ url }}</code>
    <p class="subtle">It works once, within {{ lifetime }}, and isn’t shown again.</p>
    <div class="actions">
      <button id="copy-link" class="button primary" type="button" aria-live="polite" hidden>Copy link</button>
      <a class="button" href="/office/people">Done</a>
    </div>
  </section>
{% endblock %}
