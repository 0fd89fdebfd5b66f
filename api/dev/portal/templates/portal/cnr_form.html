{% extends "portal/base.html" %}
{% block content %}
<div id="cnr_div">
  <h1>Search by CNR number</h1>
  <form name="search">
    <label>CNR number <input type="text" id="cino" name="cino" maxlength="16"></label>
    <div id="div_captcha">{{ captcha_html }}</div>
    <label>Enter Captcha <input type="text" id="fcaptcha_code" name="captcha_code" maxlength="6" autocomplete="off"></label>
    <button type="button" id="searchbtn" onclick="funViewCinoHistory()">Search</button>
  </form>
</div>
<p><button type="button" id="main_back_cnr" onclick="main_back()" hidden>Back</button></p>
<div id="history_cnr"></div>
<div id="caseBusinessDiv_cnr" hidden></div>
{% endblock %}
