{% extends "sharing/base.html" %}

{# A chat app shows the title in its link preview, so it has no party names. #}
{% block title %}{{ case_number }}{% endblock %}

{% block header %}
<p class="overline">{{ is_disposed|yesno:"Status,Next date" }}{% if relative_day %} · {{ relative_day }}{% endif %}</p>
<p class="next-date">{{ next_date|default:missing_date_reason|capfirst }}</p>
{% if court %}<p>{{ court }}</p>{% endif %}
{% endblock %}

{% block content %}
{% if not next_date and not is_disposed %}
<p class="notice">Please ask your advocate before you go to court. This page will show the date once it is known.</p>
{% endif %}

<section class="card">
  <h1>{{ case_number }}</h1>
  {% if parties %}<p>{{ parties }}</p>{% endif %}
  {% if header_fields %}
  <dl>
    {% for label, value in header_fields.items %}
    <dt>{{ label }}</dt>
    <dd>{{ value }}</dd>
    {% endfor %}
  </dl>
  {% endif %}
</section>

<section class="hearings">
  <h2>Hearings</h2>
  {% if hearings %}
  <ol>
    {% for hearing in hearings %}
    <li>
      <div class="hearing-heading">
        <h3>{{ hearing.date }}</h3>
        {% if hearing.purpose %}<span class="badge">{{ hearing.purpose }}</span>{% endif %}
      </div>
      {% if hearing.business %}<p>{{ hearing.business|linebreaksbr }}</p>{% endif %}
      {% if hearing.judge %}<p class="muted">{{ hearing.judge }}</p>{% endif %}
    </li>
    {% endfor %}
  </ol>
  {% else %}
  <p class="muted">No hearings are on record yet.</p>
  {% endif %}
</section>

<footer class="muted">
  <p>Shared by {% if advocate_name %}Adv. {{ advocate_name }}{% else %}your advocate{% endif %}</p>
  {% if last_synced_at %}<p>Checked with eCourts on {{ last_synced_at|date:"j M Y, g:i" }} {{ last_synced_at|date:"A"|lower }}</p>{% endif %}
  <p>This page is not a certified copy of the court record.</p>
</footer>
{% endblock %}
