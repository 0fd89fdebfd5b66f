<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Peshi preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
    <link rel="stylesheet" href="./phone/systemViews.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="phone" data-testid="phone">
      <div id="app"></div>
      <div id="system-ui"></div>
    </main>
    <!-- Outside the phone, so that a test that looks for text in the app does not find it in a notification. -->
    <div id="notification-banner"></div>
    <div id="panel"></div>
    <input id="file-input" type="file" hidden />
    <script type="module" src="./main.js"></script>
  </body>
</html>
