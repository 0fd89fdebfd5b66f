{% extends "sharing/base.html" %}

{% block title %}Link not available{% endblock %}

{% block content %}
<section class="unavailable">
  <svg viewBox="0 0 96 96" width="112" height="112" aria-hidden="true">
    <circle cx="48" cy="48" r="48" fill="var(--primary-soft)" />
    <path fill="none" stroke="var(--primary)" stroke-width="4" stroke-linecap="round" transform="rotate(-45 48 48)"
      d="M41 38H29a10 10 0 0 0 0 20h12M55 38h12a10 10 0 0 1 0 20H55M44 29l-3-6M52 29l3-6M44 67l-3 6M52 67l3 6" />
  </svg>
  <h1>This link is not available</h1>
  <p>It may have been withdrawn, or part of it may be missing. Please ask your advocate for a new link.</p>
</section>
{% endblock %}
