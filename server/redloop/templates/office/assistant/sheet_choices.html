{% for sheet in sheets %}
  <label title="{{ sheet.title }}"><input type="checkbox" name="sheet_ids" value="{{ sheet.id }}"{{ " checked" if sheet.id|string in sheet_ids else "" }}>{{ sheet.sheet_number }}</label>
{% else %}
  <p class="subtle">This project has no plan sheets yet.</p>
{% endfor %}
