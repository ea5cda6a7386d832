<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script>
      // Applies the stored theme before the first paint. The server allows this script by its hash.
      try {
        document.documentElement.dataset.theme = JSON.parse(localStorage["cochonnet.settings"]).state.theme;
      } catch {
        // No settings are stored yet, so the system's theme applies.
      }
    </script>
    <style id="expo-reset">
      html {
        background-color: #f8fafc;
      }
      html[data-theme="dark"] {
        background-color: #0f172a;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme="light"]) {
          background-color: #0f172a;
        }
      }
      /* The root layout that react-native-web expects: full height, with scrolling left to ScrollView. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* The splash: shown while the scripts load, then covered by the app's first screen. */
      body::before {
        content: "";
        position: fixed;
        inset: 0;
        z-index: -1;
        width: 88px;
        height: 88px;
        margin: auto;
        border-radius: 22px;
        background: url("/apple-touch-icon.png") center / cover;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
