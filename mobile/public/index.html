<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-page);
      }
      /* The variables are set while a phone's keyboard covers part of the page. */
      #root,
      body [aria-modal] {
        display: flex;
        position: fixed;
        inset: var(--visible-top, 0) 0 auto;
        height: var(--visible-height, 100%);
      }
      /* Zoomed further than the bars can shrink, they scroll away with the page. */
      @media (max-height: 279px) {
        #root,
        body [aria-modal] {
          overflow-y: auto;
        }
        #root > *,
        body [aria-modal] > * {
          min-height: 280px;
        }
      }
      html :focus-visible {
        outline: 2px solid var(--color-info-ink);
        outline-offset: 1px;
      }
      html [role='heading']:focus-visible {
        outline: none;
      }
      @media (forced-colors: active) {
        /* Bars, dots and lines have nothing but their colour. */
        div:empty {
          forced-color-adjust: none;
        }
        :is(
          [role='radio'][aria-checked='true'],
          [aria-selected='true'],
          [aria-current]:not([aria-current='false'])
        )::after {
          content: '';
          position: absolute;
          inset: 0;
          border: 3px solid Highlight;
          border-radius: inherit;
          pointer-events: none;
        }
        :is(input, textarea):focus {
          outline: 2px solid Highlight !important;
          outline-offset: -4px;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tandem needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
