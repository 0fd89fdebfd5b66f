{% extends "emails/base.html" %}
{% block content %}
<h1 style="margin: 0 0 8px; font-size: 20px; font-weight: 800; line-height: 26px">Your sign-in code</h1>
<p style="margin: 0">Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
<p style="margin: 20px 0; padding: 20px 0; border-radius: 16px; background: #e0f0eb; color: #0f6355; font-size: 34px; font-weight: 800; letter-spacing: 8px; line-height: 40px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #566460; font-size: 13px; line-height: 18px">Do not share this code with anyone. If you did not ask for it, you can ignore this email.</p>
{% endblock %}
