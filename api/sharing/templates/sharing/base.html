<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0e4a41" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="format-detection" content="telephone=no" />
    <title>{% block title %}{% endblock %} · Peshi</title>
    {# The empty icon and the inline styles save two round trips on a slow connection. #}
    <link rel="icon" href="data:," />
    {% include "sharing/styles.html" %}
  </head>
  <body>
    <header>
      <p class="brand">
        <svg viewBox="14 10 36 46" width="22" height="28" aria-hidden="true">
          <path fill="currentColor" d="M17 13.5Q32 20 47 13.5V18Q32 24.5 17 18Z M25.5 24H31.2L30 53L18.5 51Z M32.8 24H38.5L45.5 51L34 53Z" />
        </svg>
        Peshi
      </p>
      {% block header %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
