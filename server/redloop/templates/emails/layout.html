{% import "emails/styles.html" as styles %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 12px; background: #F4F5F7;">
  <!--[if mso]><table role="presentation" align="center" width="640"><tr><td><![endif]-->
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="{{ styles.font }} max-width: 640px; table-layout: fixed; overflow-wrap: break-word; background: #FFFFFF; border: 1px solid #DDE1E7; border-radius: 16px; font-size: 16px; line-height: 24px; color: #14181F;">
    <tr>
      <td style="padding: 16px 20px; border-bottom: 3px solid #D1261C;">
        {% if logo_size %}
        <img src="{{ logo_url }}" alt="{{ branding.name }}" width="{{ logo_size[0] }}" height="{{ logo_size[1] }}" style="display: block; max-width: 100%; height: auto;">
        {% else %}
        <p style="{{ styles.heading }} margin: 0;">{{ branding.name }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding: 20px;">{% block content %}{% endblock %}</td>
    </tr>
    <tr>
      <td style="padding: 16px 20px; border-top: 1px solid #DDE1E7;">
        <p style="{{ styles.secondary }} margin: 0;">{{ styles.format_lines(branding.footer or branding.name) }}</p>
      </td>
    </tr>
  </table>
  <!--[if mso]></td></tr></table><![endif]-->
</body>
</html>
