{% extends "emails/base.html" %}
{% block content %}
<div style="padding: 16px; border-radius: 16px; background: #e0f0eb; color: #0f6355">
  <div style="font-size: 13px; font-weight: 700; line-height: 18px">{{ content.variables.case_number }}</div>
  <h1 style="margin: 0; font-size: 26px; font-weight: 800; line-height: 32px">{{ content.variables.update|capfirst }}</h1>
</div>
<p style="margin: 16px 0 0">{{ content.text }}</p>
{% endblock %}
{% block footer %}Sent with Peshi. Reply to this email to reach your advocate.{% endblock %}
