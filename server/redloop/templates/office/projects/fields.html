{% from "macros/elements.html" import ROLE_NAMES %}
{% from "macros/fields.html" import render_input, render_select with context %}
{% set default_pm_id = actor.id if actor.role == "pm" or pm_names|length == 1 else none %}
{% set team_user_ids = form.values.getlist("team_user_ids") if form.is_submitted else team|map(attribute="id")|map("string")|list %}
<div class="field-row">
  {{ render_input("name", "Project name", project and project.name, autocomplete="off") }}
  {{ render_input("site_city", "Site city", project and project.site_city) }}
</div>
{{ render_select("pm_user_id", "PM", pm_names.items(), project.pm_user_id if project else default_pm_id, blank_text="No PM yet", required=false, hint="Receives the walk reports, and is always on the team.") }}
<fieldset>
  <legend class="label">Team</legend>
  <p class="subtle">These people get the project on their phones.{{ " You stay on the team." if actor.role == "pm" else "" }}</p>
  <div class="choices">
    {% for user in users if not user.is_disabled or user.id|string in team_user_ids %}
      <label class="choice">
        <input type="checkbox" name="team_user_ids" value="{{ user.id }}"{{ " checked" if user.id|string in team_user_ids else "" }}>
        <span><strong>{{ user.name }}</strong><br><span class="subtle">{{ "Disabled" if user.is_disabled else ROLE_NAMES[user.role] }}</span></span>
      </label>
    {% endfor %}
  </div>
</fieldset>
