{% from "macros/elements.html" import render_chip %}
{{ render_chip(rfi.status|capitalize, {"open": "accent", "answered": "success"}.get(rfi.status, "")) }}
