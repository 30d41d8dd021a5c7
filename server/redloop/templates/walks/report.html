{% import "emails/styles.html" as styles %}
{% set document = view.document %}
<p style="{{ styles.label }}">Walk report · {{ view.project_name }}</p>
<h1 style="{{ styles.title }}">{{ document.title }}</h1>
<p style="{{ styles.secondary }}">{{ view.byline }}</p>
{% if document.summary %}
<p style="{{ styles.paragraph }}">{{ styles.format_lines(document.summary) }}</p>
{% endif %}
{% if document.attention_items %}
<div style="padding: 12px 16px; border-radius: 12px; background: #FFF2D6; color: #14181F;">
  <p style="margin: 0; font-weight: 600; color: #8A5200;">Needs attention</p>
  {% for item in document.attention_items %}
  <p style="margin: 4px 0 0;">{{ styles.format_lines(item) }}</p>
  {% endfor %}
</div>
{% endif %}
{% for section in document.sections %}
{% if section.heading %}
<h2 style="{{ styles.heading }}">{{ section.heading }}</h2>
{% endif %}
{{ render_markdown(section.text) | replace("<p>" | safe, '<p style="margin: 0 0 12px;">' | safe) }}
{% if section.photos %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed;">
  {% set is_single = section.photos | length == 1 %}
  {% for row in section.photos | batch(2) %}
  <tr>
    {% for photo in row %}
    <td valign="top" style="padding: {{ '0 0 8px' if is_single else loop.cycle('0 4px 8px 0', '0 0 8px 4px') }};">
      <img src="{{ image_urls[photo.media_id | string] }}" alt="{{ photo.caption or 'Site photo' }}" width="{{ 600 if is_single else 296 }}" style="{{ styles.image }}">
      {% if photo.caption %}
      <p style="{{ styles.secondary }} margin: 4px 0 0;">{{ photo.caption }}</p>
      {% endif %}
    </td>
    {% endfor %}
  </tr>
  {% endfor %}
</table>
{% endif %}
{% endfor %}
