<p><button onclick="back_fun()">Back</button></p>
<h1>Daily Status</h1>
<center><b>In the court of</b>: {{ hearing.judge }}</center>
<center><b>CNR Number</b>: {{ record.cnr }}</center>
<center><b>Date</b>: {{ hearing.date|date:"d-m-Y" }}</center>
<table>
  {% if business %}<tr><td>Business</td><td>:</td><td>{{ business|linebreaksbr }}</td></tr>{% endif %}
  <tr><td>Next Purpose</td><td>:</td><td>{{ hearing.purpose }}</td></tr>
  <tr><td>Next Hearing Date</td><td>:</td><td>{{ hearing.next_date|date:"d-m-Y" }}</td></tr>
</table>
