{% from "macros/elements.html" import ROLE_NAMES %}
{% from "macros/fields.html" import render_input, render_select with context %}
{{ render_input("name", "Name", user and user.name, autocomplete="off") }}
{{ render_input("email", "Work email", user and user.email, type="email", autocomplete="off") }}
{{ render_select("role", "Role", ROLE_NAMES.items(), user and user.role, hint="Techs record work. Leads also send reports and RFI emails. Project managers also run their projects here. Admins manage the company.") }}
