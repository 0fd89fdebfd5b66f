{% extends "emails/base.html" %}
{% block content %}
<h1 style="margin: 0 0 16px; font-size: 20px; font-weight: 800; line-height: 26px">{{ owner.display_name }} shared a case with you</h1>
<div style="padding: 14px 16px; border-radius: 16px; background: #f3f5f4">
  <div style="font-size: 16px; font-weight: 800; line-height: 22px">{{ case_number }}</div>
  <div style="color: #566460; font-size: 13px; line-height: 18px">{{ court }}</div>
</div>
<p style="margin: 16px 0 8px">Open the Peshi app, sign in as <strong>{{ grantee_email }}</strong> and look under <strong>Cases › Shared</strong>.</p>
<p style="margin: 0">You can read the court record, hearing notes and files, and you will be told when the next date changes.</p>
{% endblock %}
{% block footer %}If you were not expecting this, you can ignore it. A reply goes to {{ owner.email }}.{% endblock %}
