{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_confirmed_action, render_empty_state, render_icon %}
{% from "macros/fields.html" import render_input with context %}
{% set conversation_url = "/office/assistant" ~ ("/" ~ detail.conversation.id if detail else "") %}
{% set suggested_questions = [
  "Which DIP switches give me SLC address 37?",
  "How far can a smoke detector be from a supply diffuser?",
  "How do I track down a ground fault?",
] %}
{% block title %}{{ detail.conversation.title if detail else "Assistant" }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="/static/assistant.css">
  <script type="module" src="/static/assistant.js"></script>
{% endblock %}
{% block breadcrumb %}{% if detail %}<a href="/office/assistant">Assistant</a>{% else %}{{ super() }}{% endif %}{% endblock %}
{% block actions %}
  {% if detail %}
    <button type="button" class="button" popovertarget="rename">Rename</button>
    <div id="rename" class="card confirmation" popover role="dialog" aria-label="Rename conversation">
      <form class="stack" method="post" action="{{ conversation_url }}/title">
        <h2>Rename conversation</h2>
        {{ render_input("title", "Title", detail.conversation.title, maxlength=200, pattern=".*\\S.*") }}
        <button class="button primary">Save</button>
      </form>
    </div>
    {{ render_confirmed_action(conversation_url ~ "/delete", "Delete", "Delete this conversation?", "It also disappears from your phone. This can’t be undone.") }}
    <a class="button" href="/office/assistant">{{ render_icon("add") }}New conversation</a>
  {% endif %}
{% endblock %}
{% block content %}
  <div class="columns assistant">
    <div class="chat">
      {% for message in (detail.messages if detail else []) %}
        {% if message.role == "user" %}
          <p class="question multiline">{{ message.text }}</p>
        {% else %}
          {{ render_answer(message) }}
        {% endif %}
      {% endfor %}
      <p id="connection-notice" class="notice" role="alert" hidden>{{ render_icon("warning") }}The connection dropped. The answer is saved as it goes; reload if it doesn’t continue.</p>
      {% if not is_configured %}
        {{ render_empty_state("sparkles", "The assistant isn’t set up yet", "Ask whoever runs your Redloop server to connect a language model.") }}
      {% else %}
        {% if not detail %}
          {% call render_empty_state("sparkles", "Ask about code, devices or panels", "It knows your company’s standards and AHJ notes. In Advanced mode it also reads a project’s plans.") %}
            {% for text in suggested_questions %}
              <button type="button" class="button suggested-question">{{ text }}{{ render_icon("chevron-right") }}</button>
            {% endfor %}
          {% endcall %}
        {% endif %}
        {% include "office/assistant/question_form.html" %}
      {% endif %}
    </div>
    <nav class="stack compact conversation-list" aria-labelledby="conversations-heading">
      <h2 class="label" id="conversations-heading">Your conversations</h2>
      <div class="card flush">
        {% for conversation in conversations %}
          <a class="row" href="/office/assistant/{{ conversation.id }}"{% if detail and conversation.id == detail.conversation.id %} aria-current="page"{% endif %}>
            {{ render_icon("map" if conversation.mode == "advanced" else "chat") }}
            <div class="row-body"><strong>{{ conversation.title }}</strong><p class="subtle">{{ dates.format_timestamp(conversation.updated_at) }}</p></div>
          </a>
        {% else %}
          <p class="row subtle">None yet. Conversations from your phone show here too, and only you can see them.</p>
        {% endfor %}
      </div>
    </nav>
  </div>
{% endblock %}
