{% if cause_list.cases %}
<center>{{ establishment.name }}<br>{{ cause_list.desgname }}<br>{{ kind }} Cases Listed on {{ date|date:"d-m-Y" }}</center>
<table id="dispTable">
  <tr><th>Sr No</th><th>Cases</th><th>Party Name</th><th>Advocate</th></tr>
  {% for row in cause_list.cases.values %}
  {% ifchanged %}<tr><td colspan="4">{{ row.purpose_name }}</td></tr>{% endifchanged %}
  <tr>
    <td>{{ row.sr_no }}</td>
    <td><a onclick="viewHistory('{{ row.sr_no }}','{{ row.cino }}')" hidden>View</a>{{ row.case_number }}</td>
    <td>{{ row.cause_title }}</td>
    <td>{% for word in row.main_advocate_names.split %}{% if word == "Vs" %}<br>{% else %}{{ word }} {% endif %}{% endfor %}</td>
  </tr>
  {% endfor %}
</table>
{% else %}
<p>Record not found</p>
{% endif %}
