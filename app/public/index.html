<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #003f75;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Boiler Service needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
