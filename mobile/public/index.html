<!doctype html>
<html lang="%LANG_ISO_CODE%" data-release="">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#121212" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #121212;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url(/icon-192.png) center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
