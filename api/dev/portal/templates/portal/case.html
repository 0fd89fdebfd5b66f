<h2>{{ record.establishment }}</h2>
<h3>Case Details</h3>
<table class="case_details_table">
  <tr><th>Case Type</th><td>{{ record.case_type }}</td></tr>
  <tr><th>Filing Date</th><td>{{ record.filing_date|date:"d-m-Y" }}</td></tr>
  <tr><th>Registration Number</th><td>{{ record.case_number }}/{{ record.year }}</td></tr>
  <tr><th>CNR Number</th><td>{{ record.cnr }}</td></tr>
</table>
<h3>Case Status</h3>
<table>
  {% if record.status == "disposed" %}
  <tr><th>Decision Date</th><td>{{ record.decision_date|date:"dS F Y" }}</td></tr>
  <tr><th>Case Status</th><td>Case disposed</td></tr>
  <tr><th>Nature of Disposal</th><td>Contested--{{ record.disposal }}</td></tr>
  {% else %}
  <tr><th>Next Hearing Date</th><td>{{ record.next_hearing|date:"dS F Y"|default:"Next Date is not given" }}</td></tr>
  <tr><th>Case Stage</th><td>{{ record.stage }}</td></tr>
  {% endif %}
  <tr><th>Court Number and Judge</th><td>{{ open_api_record.court_no|default:1 }}-{{ record.court }}</td></tr>
</table>
{% include "portal/parties.html" with side="Petitioner" first_party=record.petitioner other_parties=record.additional_petitioners advocate=open_api_record.pet_adv %}
{% include "portal/parties.html" with side="Respondent" first_party=record.respondent other_parties=record.additional_respondents advocate=open_api_record.res_adv %}
{% if record.acts %}
<h3>Acts</h3>
<table>
  <tr><th>Under Act(s)</th></tr>
  {% for act in record.acts %}<tr><td>{{ act }}</td></tr>{% endfor %}
</table>
{% endif %}
{% if record.fir %}
<h3>FIR Details</h3>
<table>
  <tr><th>Police Station</th><td>{{ open_api_record.police_station|default:"" }}</td></tr>
  <tr><th>FIR Number</th><td>{{ open_api_record.fir_no }}</td></tr>
  <tr><th>Year</th><td>{{ open_api_record.fir_year|default:"" }}</td></tr>
</table>
{% endif %}
<h3>Case History</h3>
<table>
  <tr><th>Judge</th><th>Business on Date</th><th>Hearing Date</th><th>Purpose of Hearing</th></tr>
  {% for hearing in record.hearings reversed %}
  {% with date=hearing.date|date:"d-m-Y" %}
  <tr>
    <td>{{ hearing.judge }}</td>
    <td>{% if has_links %}<a href="#" onclick="viewBusiness('{{ date }}')">{{ date }}</a>{% else %}{{ date }}{% endif %}</td>
    <td>{{ hearing.next_date|date:"d-m-Y" }}</td>
    <td>{{ hearing.purpose }}</td>
  </tr>
  {% endwith %}
  {% endfor %}
</table>
{% for heading, orders in orders_by_heading.items %}
{% if orders and has_links %}
<h3>{{ heading }}</h3>
<table>
  <tr><th>Order Number</th><th>Order Date</th><th>Order Details</th></tr>
  {% for order in orders %}
  <tr>
    <td>&nbsp;{{ order.number }}</td>
    <td>&nbsp;{{ order.date|date:"d-m-Y" }}</td>
    <td><a href="#" onclick="displayPdf('{{ order.source_ref }}')">{{ order.title }}</a></td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% endfor %}
