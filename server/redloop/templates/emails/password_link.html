{% extends "emails/layout.html" %}
{% import "emails/styles.html" as styles %}
{% block content %}
<h1 style="{{ styles.title }}">{{ subject }}</h1>
<p style="{{ styles.paragraph }}">
  {% if user.is_invited %}
  {{ user.name }}, your office has set up a Redloop account for you. Choose a password, then sign in with {{ user.email }}.
  {% else %}
  {{ user.name }}, someone asked to reset your Redloop password. If you don’t need a new one, ignore this email.
  {% endif %}
</p>
<p style="{{ styles.paragraph }}"><a href="{{ url }}" style="{{ styles.button }}">Choose a password</a></p>
<p style="{{ styles.secondary }}">The link works once, within {{ lifetime }}.</p>
{% endblock %}
