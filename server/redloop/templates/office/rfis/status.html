{% from "macros/elements.html" import render_chip %}
{{ render_chip(*{"open": ("Open", "warning", "flag"), "answered": ("Answered", "success", "check"), "closed": ("Closed",)}[rfi.status]) }}
