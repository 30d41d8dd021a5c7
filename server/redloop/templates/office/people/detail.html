{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_confirmed_action, render_icon %}
{% set user_url = "/office/people/" ~ user.id %}
{% block title %}{{ user.name }}{% endblock %}
{% block breadcrumb %}<a href="/office/people">People</a>{% endblock %}
{% block content %}
  <div class="columns">
    <form method="post" action="{{ user_url }}" class="card stack">
      {% include "office/people/fields.html" %}
      <div class="actions"><button class="button primary">Save changes</button></div>
    </form>
    <div class="stack">
      {% if user.is_disabled %}
        <form method="post" action="{{ user_url }}/enable" class="card stack">
          <h2>Account disabled</h2>
          <p class="subtle">{{ user.name }} can’t sign in. Their work stays on record.</p>
          <button class="button">Enable account</button>
        </form>
      {% else %}
        <form method="post" action="{{ user_url }}/link" class="card stack">
          <h2>{{ "Invitation" if user.is_invited else "Password" }}</h2>
          {% if email_statuses.get(user.id) == "failed" %}
            <p class="notice">{{ render_icon("warning") }}The last email may not have gone out. Try again, or pass on a link.</p>
          {% endif %}
          <p class="subtle">{{ "Not accepted yet. " if user.is_invited else "" }}People choose their own password with a link that works once.</p>
          {% if can_send_email %}<button class="button" formaction="{{ user_url }}/link-email">Email a link</button>{% endif %}
          <button class="button">Get a link to pass on</button>
        </form>
        <section class="card stack">
          <h2>Access</h2>
          <p class="subtle">Disable the account when someone leaves. Their work stays on record.</p>
          {{ render_confirmed_action(user_url ~ "/disable", "Disable account", "Disable %s?" % user.name, "They’re signed out everywhere%s. Work still waiting on their phone can’t be sent." % (" and stop being the PM of their projects" if user.role in ("pm", "admin") else "")) }}
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
