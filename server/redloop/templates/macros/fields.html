{# Import `with context`: after a refusal, `form` holds the typed values and their errors. #}

{% macro render_form_error() %}
  {% if form.error_message %}
    <p class="notice" role="alert"><svg class="icon" aria-hidden="true"><use href="/static/icons.svg#warning"/></svg>{{ form.error_message }}</p>
  {% endif %}
{% endmacro %}

{% macro render_field(name, label, hint) %}
  {% set error = form.field_errors.get(name) %}
  <div class="field">
    <label class="label" for="{{ name }}">{{ label }}</label>
    {{ caller({"id": name, "name": name, "aria-invalid": "true" if error else none, "aria-describedby": name ~ "-help" if error or hint else none}) }}
    {% if error or hint %}
      <p id="{{ name }}-help" class="{{ 'field-error' if error else 'subtle' }}">{{ error or hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{# Further keyword arguments become attributes of the control. #}
{% macro render_input(name, label, value="", type="text", required=true, hint="") %}
  {% set extra_attributes = kwargs %}
  {% call(attributes) render_field(name, label, hint) %}
    <input type="{{ type }}"{{ attributes|xmlattr }}{{ extra_attributes|xmlattr }}{{ " required" if required else "" }}
      {%- if type not in ("password", "file") %} value="{{ form.values.get(name, '' if value is none else value) }}"{% endif %}>
  {% endcall %}
{% endmacro %}

{# static/uploads.js checks the limits before the upload, and office/photo_uploads.py after it. #}
{% macro render_photo_input() %}
  {% set max_count, max_megabytes = limits.MAX_ATTACHED_PHOTO_COUNT, limits.MAX_MEDIA_BYTES // limits.MEGABYTE %}
  {% call(attributes) render_field("photos", "Photos", "Up to %d, of %d MB each." % (max_count, max_megabytes)) %}
    <input type="file" multiple accept="image/png,image/jpeg,image/webp,image/heic" data-max-count="{{ max_count }}" data-max-megabytes="{{ max_megabytes }}"{{ attributes|xmlattr }}>
  {% endcall %}
{% endmacro %}

{% macro render_textarea(name, label, value="", rows=4, required=true, hint="") %}
  {% set extra_attributes = kwargs %}
  {% call(attributes) render_field(name, label, hint) %}
    <textarea rows="{{ rows }}" data-confirm-discard{{ " data-unsaved" if form.values.get(name) else "" }}{{ attributes|xmlattr }}{{ extra_attributes|xmlattr }}{{ " required" if required else "" }}>{{ form.values.get(name, value) }}</textarea>
  {% endcall %}
{% endmacro %}

{# `options` holds (value, text) pairs. #}
{% macro render_select(name, label, options, value="", blank_text="", required=true, hint="") %}
  {% set selected_value = form.values.get(name, value)|string %}
  {% call(attributes) render_field(name, label, hint) %}
    <select{{ attributes|xmlattr }}{{ " required" if required else "" }}>
      {% if blank_text %}<option value="">{{ blank_text }}</option>{% endif %}
      {% for option_value, text in options %}
        <option value="{{ option_value }}"{{ " selected" if option_value|string == selected_value else "" }}>{{ text }}</option>
      {% endfor %}
    </select>
  {% endcall %}
{% endmacro %}
