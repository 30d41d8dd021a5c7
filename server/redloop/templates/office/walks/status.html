{% from "macros/elements.html" import render_chip %}
{% set status_chips = {
  "capturing": ("In progress", "", "camera"),
  "uploading": ("Uploading", "warning", "upload"),
  "drafting": ("Drafting",),
  "ready": ("Ready", "info", "document"),
  "failed": ("Failed", "warning"),
  "sent": ("Sent", "success", "check"),
} %}
{{ render_chip(*status_chips[walk.status]) }}
