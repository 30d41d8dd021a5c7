{% extends "office/layout.html" %}
{% from "macros/elements.html" import render_confirmed_action %}
{% from "macros/fields.html" import render_input, render_select, render_textarea with context %}
{% block title %}Company{% endblock %}
{% block content %}
  <div class="columns">
    <form method="post" action="/office/company" class="card stack">
      <h2>Details</h2>
      {{ render_input("name", "Company name", company.name) }}
      {{ render_select("time_zone", "Time zone", time_zones, company.time_zone, hint="Reports, emails and these pages show times in this zone.") }}
      {{ render_textarea("email_footer", "Email footer", company.email_footer, required=false, hint="Closes every email: your address, phone and license number.") }}
      <div class="actions"><button class="button primary">Save company</button></div>
    </form>
    <section class="card stack">
      <h2>Logo</h2>
      {% if company.has_logo %}<img class="company-logo" src="/office/me/company-logo" alt="Current logo">{% endif %}
      <form method="post" action="/office/company/logo" enctype="multipart/form-data" class="stack">
        {{ render_input("logo", "Logo file", type="file", accept="image/png,image/jpeg,image/webp,image/heic", hint="Heads your reports and emails, on white. A wide PNG works best.") }}
        <button class="button">Upload logo</button>
      </form>
      {% if company.has_logo %}
        {{ render_confirmed_action("/office/company/logo/delete", "Remove logo", "Remove the logo?", "Reports and emails will show your company’s name instead.") }}
      {% endif %}
    </section>
  </div>
{% endblock %}
