<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Synthetic court portal</title>
  <style>{% include "portal/portal.css" %}</style>
</head>
<body>
  <header><b>Court services</b> Synthetic portal for development</header>
  <main>{% block content %}{% endblock %}</main>
  <dialog id="validateError">
    <p class="alert-danger-cust"></p>
    <form method="dialog"><button>Close</button></form>
  </dialog>
  <dialog id="modalOders">
    <div id="modal_order_body"></div>
    <form method="dialog"><button>Close</button></form>
  </dialog>
  <script>{% include "portal/portal.js" %}</script>
</body>
</html>
