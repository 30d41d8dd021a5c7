{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_empty_state %}
{% from "macros/records.html" import render_record_row with context %}
{% block title %}RFIs{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% if rfis %}
    <div class="card flush">
      {% for rfi in rfis %}
        {% call render_record_row("%s/rfis/%s" % (project_url, rfi.id), "RFI %d: %s" % (rfi.number, rfi.subject), [rfi.sheet_number, rfi.author_name, dates.format_timestamp(rfi.raised_at)]|select|join(" · "), "pin") %}
          {% include "office/rfis/status.html" %}
        {% endcall %}
      {% endfor %}
    </div>
  {% else %}
    {{ render_empty_state("chat", "No RFIs yet", "The crew raises an RFI on the phone, from a spot on the plan or from a device.") }}
  {% endif %}
{% endblock %}
