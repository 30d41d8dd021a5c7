<form class="question-form" method="post" action="{{ conversation_url }}" autocomplete="off">
  <div class="card stack compact">
    <input type="hidden" name="id" value="{{ question_id }}">
    <div class="actions">
      <div class="mode-switch" role="radiogroup" aria-label="Mode">
        {% for value in ("standard", "advanced") %}
          <label><input type="radio" name="mode" value="{{ value }}"{{ " checked" if mode == value else "" }}>{{ value|capitalize }}</label>
        {% endfor %}
      </div>
      <select class="advanced-option" name="project_id" aria-label="Project">
        <option value="">{{ "Pick a project" if projects else "No projects assigned yet" }}</option>
        {% for project in projects %}
          <option value="{{ project.id }}"{{ " selected" if project == selected_project else "" }}>{{ project.name }}</option>
        {% endfor %}
      </select>
      <p class="subtle advanced-option">Reads up to {{ limits.MAX_ASSISTANT_SHEET_COUNT }} plan sheets.</p>
    </div>
    <div class="sheet-choices advanced-option" role="group" aria-label="Plan sheets" data-max-count="{{ limits.MAX_ASSISTANT_SHEET_COUNT }}">
      {% if selected_project %}{% include "office/assistant/sheet_choices.html" %}{% endif %}
    </div>
    <div class="question-row">
      <textarea name="text" rows="1" required autofocus maxlength="{{ limits.MAX_TEXT_LENGTH }}" aria-label="Question" placeholder="Ask about code, devices or panels"
        {%- if "text" in form.field_errors %} aria-invalid="true"{% endif %}>{{ form.values.get("text", "") }}</textarea>
      <button class="button primary" name="send">Send</button>
    </div>
    {% if "text" in form.field_errors %}<p class="field-error">{{ form.field_errors.text }}</p>{% endif %}
  </div>
</form>
