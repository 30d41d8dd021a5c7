{# Mail clients drop style sheets and CSS variables, so the design tokens are inline styles. #}
{% set font = "font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;" %}
{% set heading_font = "font-family: 'Barlow Semi Condensed', 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-weight: 600;" %}
{% set title = heading_font ~ " margin: 0 0 8px; font-size: 26px; line-height: 32px; color: #14181F;" %}
{% set heading = heading_font ~ " margin: 24px 0 8px; font-size: 20px; line-height: 26px; color: #14181F;" %}
{% set label = "margin: 0 0 6px; font-size: 12px; line-height: 16px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; color: #59626F;" %}
{% set paragraph = "margin: 0 0 16px; font-size: 16px; line-height: 24px; color: #14181F;" %}
{% set secondary = "margin: 0 0 16px; font-size: 14px; line-height: 20px; color: #59626F;" %}
{% set image = "display: block; box-sizing: border-box; width: 100%; height: auto; border: 1px solid #DDE1E7; border-radius: 12px;" %}
{% set divider = "margin: 20px 0; border: 0; border-top: 1px solid #DDE1E7;" %}
{% set button = "display: inline-block; padding: 15px 24px; border-radius: 14px; background: #D1261C; color: #FFFFFF; font-weight: 600; text-decoration: none;" %}

{% macro format_lines(text) %}
{% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}
{% endmacro %}
