{# assistant.js replaces the content of each `data-part` element as the answer grows. #}
{% from "macros/elements.html" import format_count, render_chip, render_icon %}
{% set url = "/office/assistant/" ~ answer.conversation_id ~ "/messages/" ~ answer.id %}
{% set is_streaming = answer.status == "streaming" %}
<article class="answer" aria-label="Answer"{% if is_streaming %} aria-busy="true" data-stream-url="{{ url }}/stream"{% endif %}>
  <details class="card thinking"{{ " open" if is_streaming else "" }}>
    <summary>
      {{ render_icon("sparkles") }}
      <span data-part="duration">
        {%- if answer.thinking_seconds is not none -%}
          Thought for {{ format_count(answer.thinking_seconds, "second") }}
        {%- else -%}
          Thinking{{ "…" if is_streaming else "" }}
        {%- endif -%}
      </span>
      {{ render_icon("chevron-right") }}
    </summary>
    <p class="subtle multiline" data-part="thinking">{{ answer.thinking|trim }}</p>
  </details>
  <div class="prose" data-part="text">{{ text_html }}</div>
  <div class="stack compact" data-part="sources">
    {% if answer.web_search == "failed" %}
      <p>{{ render_chip("Couldn’t search the web", "warning") }}</p>
    {% elif answer.web_search == "succeeded" %}
      <p>{{ render_chip("Searched the web" ~ (" · " ~ format_count(answer.sources|length, "source") if answer.sources else ""), "info", "globe") }}</p>
    {% endif %}
    {% if answer.sources %}
      <div class="card flush">
        {% for source in answer.sources %}
          <a class="row" href="{{ source.url }}" target="_blank" rel="noreferrer">
            <div class="row-body"><strong>{{ source.title }}</strong><p class="subtle">{{ hosts_by_url[source.url] }}</p></div>
            {{ render_icon("chevron-right") }}
          </a>
        {% endfor %}
      </div>
    {% endif %}
  </div>
  <div data-part="status" role="status">
    {% if is_streaming %}
      <form method="post" action="{{ url }}/stop"><button class="button small">Stop</button></form>
    {% elif answer.status != "done" %}
      <form class="actions" method="post" action="{{ url }}/retry">
        {% if answer.status == "stopped" %}
          {{ render_chip("You stopped this answer") }}
        {% else %}
          {{ render_chip("The answer was interrupted" if answer.text else "The assistant couldn’t answer", "warning") }}
        {% endif %}
        <button class="button small">Try again</button>
      </form>
    {% endif %}
  </div>
</article>
