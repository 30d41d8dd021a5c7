{% extends "office/project_layout.html" %}
{% from "macros/elements.html" import render_icon %}
{% from "macros/phases.html" import PHASE_NAMES, render_phase %}
{% block title %}{{ sheet.sheet_number }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/progress.css">{% endblock %}
{% block actions %}<a class="button" href="{{ project_url }}/progress?sheet_id={{ sheet.id }}">{{ render_icon("chevron-left") }}Back to progress</a>{% endblock %}
{% block content %}
  <div class="page-header">
    <h2>{{ sheet.sheet_number }} · {{ sheet.title }}</h2>
    <p class="actions subtle">{% for phase in PHASE_NAMES %}{{ render_phase(phase) }}{% endfor %}</p>
  </div>
  <section class="card flush enlarged-plan" tabindex="0" aria-label="Plan">
    {% with overlay_width = 1600 %}{% include "office/progress/plan.html" %}{% endwith %}
  </section>
{% endblock %}
