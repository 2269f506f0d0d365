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
    <link rel="manifest" href="/app/generated/manifest.json" />
    <link rel="apple-touch-icon" href="/app/generated/icon-192.png" />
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
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        text-align: center;
        font:
          1rem system-ui,
          sans-serif;
        background: Canvas;
      }
      #splash b {
        font-size: 2rem;
      }
      #splash p {
        visibility: hidden;
        animation: appear 0s 8s forwards;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <b>Ski Buddy</b>
      <noscript>It needs JavaScript.</noscript>
      <p>Still loading. <a href="">Try again</a></p>
    </div>
  </body>
</html>
