{% extends "sharing/base.html" %}

{% block title %}Link not available{% endblock %}

{% block content %}
<section class="unavailable">
  <svg viewBox="0 0 96 96" width="112" height="112" aria-hidden="true">
    <circle cx="48" cy="48" r="48" fill="var(--primary-soft)" />
    <path fill="none" stroke="var(--primary)" stroke-width="4" stroke-linecap="round"
      d="M39 38h-5a10 10 0 0 0 0 20h5M57 38h5a10 10 0 0 1 0 20h-5M52 28l-8 40" />
  </svg>
  <h1>This link is not available</h1>
  <p>It may have been withdrawn, or part of it may be missing. Please ask your advocate for a new link.</p>
</section>
{% endblock %}
