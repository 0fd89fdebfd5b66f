<h3>{{ side }} and Advocate</h3>
<ul>
  <li>1) {{ first_party }}{% if advocate %}<br>Advocate- {{ advocate }}{% endif %}</li>
  {% for party in other_parties %}<li>{{ forloop.counter|add:1 }}) {{ party }}</li>{% endfor %}
</ul>
