{% extends "office/plans/layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% from "macros/fields.html" import render_input with context %}
{% block title %}Upload plans{% endblock %}
{% block content %}
  <div class="columns">
    <form class="card stack" method="post" enctype="multipart/form-data">
      <h2>Upload plans</h2>
      {{ render_input("files", "Plan files", type="file", multiple="multiple", accept=".pdf,.png,.jpg,.jpeg,.webp,.heic",
        hint="PDF, PNG, JPEG, WebP or HEIC. Up to %d MB and %d pages in all." % (limits.MAX_PLAN_BYTES // limits.MEGABYTE, limits.MAX_PLAN_PAGE_COUNT)) }}
      <div class="actions">
        <button class="button primary">{{ render_icon("upload") }}Upload</button>
        <a class="button" href="{{ project_url }}/plans">Cancel</a>
      </div>
    </form>
    <aside class="card stack">
      <div>
        <strong>You review first</strong>
        <p class="subtle">Each sheet’s number and title are read from its title block. The crew sees nothing until you save.</p>
      </div>
      <div>
        <strong>Revisions keep the work</strong>
        <p class="subtle">A sheet with a number that the project already has replaces that drawing. Its devices, timelines and RFI snapshots stay.</p>
      </div>
      <div>
        <strong>Use the designer’s PDF if you can</strong>
        <p class="subtle">Devices are placed from the labels in the drawing. Scans and images have no text to read.</p>
      </div>
    </aside>
  </div>
{% endblock %}
