{% extends "emails/base.html" %}
{% block content %}
<h1 style="margin: 0 0 8px; font-size: 20px; font-weight: 800; line-height: 26px">Request for automated SMS</h1>
<p style="margin: 0 0 20px">{{ account.email }} asks you to switch on automated SMS to their clients. Open the account and tick “Automated SMS enabled”.</p>
<a href="{{ public_url }}{% url 'admin:accounts_user_change' account.id %}"
  style="display: block; padding: 16px; border-radius: 16px; background: #0f6355; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">Open the account</a>
{% endblock %}
