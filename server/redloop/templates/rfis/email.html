{% extends "emails/layout.html" %}
{% import "emails/styles.html" as styles %}

{% block content %}
<p style="{{ styles.label }}">{{ project.name }}</p>
<h1 style="{{ styles.title }}">RFI {{ rfi.number }}: {{ rfi.subject }}</h1>
<p style="{{ styles.secondary }}">Raised by {{ rfi.author_name }}<br>{{ rfi.raised_at | local_time(branding.time_zone) }}</p>

{% if "snapshot" in image_urls %}
<img src="{{ image_urls['snapshot'] }}" alt="Sheet {{ rfi.sheet_number }} with a pin at the location" width="598" style="{{ styles.image }} margin-bottom: 8px;">
{% endif %}
<p style="{{ styles.secondary }}">{{ location }}</p>
<p style="{{ styles.paragraph }}">{{ styles.format_lines(rfi.question) }}</p>

{% for response in responses %}
<hr style="{{ styles.divider }}">
{% if loop.first %}
<h2 style="{{ styles.label }} margin-bottom: 12px;">{{ loop.length }} {{ "response" if loop.length == 1 else "responses" }}</h2>
{% endif %}
<p style="{{ styles.paragraph }} margin: 0; font-weight: 600;">{{ response.user_name }}</p>
<p style="{{ styles.secondary }} margin-bottom: 8px;">{{ response.at | local_time(branding.time_zone) }}</p>
{% if response.text %}
<p style="{{ styles.paragraph }} margin-bottom: 12px;">{{ styles.format_lines(response.text) }}</p>
{% endif %}
{% for photo_keys in response.photo_keys | batch(2, "") %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  <tr>
    {% for photo_key in photo_keys %}
    <td width="50%" valign="top" style="padding: {{ loop.cycle('0 4px 8px 0', '0 0 8px 4px') }};">
      {% if photo_key %}
      <img src="{{ image_urls[photo_key | string] }}" alt="Photo from {{ response.user_name }}" width="295" style="{{ styles.image }}">
      {% endif %}
    </td>
    {% endfor %}
  </tr>
</table>
{% endfor %}
{% endfor %}

<p style="{{ styles.secondary }} margin: 20px 0 0;">Reply to this email to reach {{ sender_name }}.</p>
{% endblock %}
