{% extends "emails/base.html" %}
{% block content %}
<h1 style="margin: 0 0 8px; font-size: 20px; font-weight: 800; line-height: 26px">{{ subject }}</h1>
<p style="margin: 0 0 12px">Calls to the eCourts Open API have been failing since {{ started_at|date:"D, j M Y, H:i T" }}, and {{ case_count }} case{{ case_count|pluralize }} could not be checked.</p>
<p style="margin: 0">Check the ECOURTS_ settings, the subscription and the worker’s log. Peshi keeps retrying and sends no further email about this outage. Until it ends, advocates can use Check on eCourts.</p>
{% endblock %}
