{% extends "portal/base.html" %}
{% block content %}
<h1>Cause list</h1>
<form name="search" onsubmit="return false">
  <label>Establishment
    <select name="est_code">
      {% for code, establishment in establishments.items %}
      <option value="{{ code }}"{% if code == "KAMS02" %} selected{% endif %}>{{ establishment.name }}</option>
      {% endfor %}
    </select>
  </label>
  <label>Court name
    <select name="court_no">
      {% for number, prefix in court_prefixes.items %}<option value="{{ number }}">{{ number }} - {{ prefix }} Judge</option>{% endfor %}
    </select>
  </label>
  <label>Cause list date <input type="date" name="causelist_date" value="{{ today|date:'Y-m-d' }}"></label>
  <div id="div_captcha">{{ captcha_html }}</div>
  <label>Enter Captcha <input type="text" id="cause_list_captcha_code" name="captcha_code" maxlength="6" autocomplete="off"></label>
  <button type="button" onclick="submit_causelist('2')">Civil</button>
  <button type="button" onclick="submit_causelist('3')">Criminal</button>
</form>
<div id="res_cause_list"></div>
{% endblock %}
