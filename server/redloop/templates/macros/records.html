{# Import `with context`: these read `dates`, and `uploaded_photo_ids` when given photos. #}
{% from "macros/elements.html" import render_icon %}

{% macro render_photo(photo_id, description) %}
  {% if photo_id in uploaded_photo_ids %}
    <a href="/office/media/{{ photo_id }}/display"><img class="photo" src="/office/media/{{ photo_id }}/thumbnail" alt="{{ description }}" loading="lazy"></a>
  {% else %}
    <p class="photo subtle">{{ render_icon("camera") }}Still on the phone</p>
  {% endif %}
{% endmacro %}

{% macro render_photos(photo_ids, author_name) %}
  {% if photo_ids %}
    <div class="photo-grid">
      {% for photo_id in photo_ids %}{{ render_photo(photo_id, "Photo %d by %s" % (loop.index, author_name)) }}{% endfor %}
    </div>
  {% endif %}
{% endmacro %}

{% macro render_message(author_name, timestamp, text, photo_ids=()) %}
  <article class="card stack compact">
    <p class="split"><strong>{{ author_name }}</strong><span class="subtle">{{ dates.format_timestamp(timestamp) }}</span></p>
    {% if text %}<p class="multiline">{{ text }}</p>{% endif %}
    {{ render_photos(photo_ids, author_name) }}
  </article>
{% endmacro %}

{# The body of a `call` block goes before the chevron. #}
{% macro render_record_row(url, title, subtitle, icon, photo_id=none) %}
  <a class="row" href="{{ url }}">
    {% if photo_id and photo_id in uploaded_photo_ids %}
      <img class="icon-tile" src="/office/media/{{ photo_id }}/thumbnail" alt="" loading="lazy">
    {% else %}
      <span class="icon-tile">{{ render_icon(icon) }}</span>
    {% endif %}
    <div class="row-body"><strong>{{ title }}</strong><p class="subtle">{{ subtitle }}</p></div>
    {% if caller is defined %}{{ caller() }}{% endif %}
    {{ render_icon("chevron-right") }}
  </a>
{% endmacro %}
