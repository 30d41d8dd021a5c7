{% from "macros/elements.html" import render_icon %}

{% macro render_paging(item_page) %}
  <nav class="split" aria-label="Pages">
    <p class="subtle">{{ "{:,}–{:,} of {:,}".format(item_page.offset + 1, item_page.offset + item_page.items|length, item_page.total_count) }}</p>
    <div class="actions">
      {% if item_page.previous_url %}<a class="button small" rel="prev" href="{{ item_page.previous_url }}">{{ render_icon("chevron-left") }}Previous</a>{% endif %}
      {% if item_page.next_url %}<a class="button small" rel="next" href="{{ item_page.next_url }}">Next{{ render_icon("chevron-right") }}</a>{% endif %}
    </div>
  </nav>
{% endmacro %}
