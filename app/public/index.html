<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171614" media="(prefers-color-scheme: dark)" />
    <!-- A browser's translator would send the letter's words to its maker. -->
    <meta name="google" content="notranslate" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        --page: #faf6ef;
        --action: #0a5751;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #171614;
          --action: #7fd3c7;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* Until the app has started. */
      #root:empty::before {
        content: '';
        margin: auto;
        width: 72px;
        height: 72px;
        border-radius: 16px;
        background: url('/favicon.ico') center / cover;
      }
      :focus-visible {
        outline: 3px solid var(--action) !important;
        outline-offset: 2px;
      }
      main:focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
