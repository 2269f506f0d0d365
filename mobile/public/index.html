<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The browser paints a dark page before any script runs. -->
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Keeps the control that has the keyboard's focus clear of the floating tab bar. */
      main div {
        scroll-padding-bottom: 100px;
      }
    </style>
  </head>
  <body>
    <noscript>Ski Buddy needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
