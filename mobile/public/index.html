<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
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
        background: var(--color-page);
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 2px solid var(--color-info-ink);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Tandem needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
