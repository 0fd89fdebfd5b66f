{% load static %}<!doctype html>
{# Mail clients drop style sheets and SVG, hence the tables, inline styles and PNG. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f5f4">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; table-layout: fixed; font-family: 'Plus Jakarta Sans', 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word">
      <tr>
        <td style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #0e4a41">
          <img src="{{ public_url }}{% static 'emails/mark.png' %}" alt="" width="44" height="44" style="vertical-align: middle" />
          <span style="padding-left: 8px; color: #ffffff; font-size: 26px; font-weight: 800; line-height: 32px; vertical-align: middle">Peshi</span>
        </td>
      </tr>
      <tr>
        <td style="background: #0e4a41"><div style="height: 24px; border-radius: 20px 20px 0 0; background: #ffffff"></div></td>
      </tr>
      <tr>
        <td style="padding: 0 24px 24px; border-radius: 0 0 20px 20px; background: #ffffff; color: #14201d; font-size: 15px; line-height: 21px">
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #566460; font-size: 13px; line-height: 18px; text-align: center">
          {% block footer %}Your case diary, in step with the court record.{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
