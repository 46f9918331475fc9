<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0f7777" />
    <link rel="icon" href="icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <title>Pupil Gauge</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Japanese has no spaces, so its lines would otherwise break inside words. */
      #root :lang(ja) {
        word-break: auto-phrase;
        line-break: strict;
      }
      #splash {
        display: grid;
        gap: 16px;
        justify-items: center;
        margin: auto;
        color: #0f7777;
        accent-color: #0f7777;
        font:
          600 22px system-ui,
          sans-serif;
      }
    </style>
    <script>
      // A new release takes over only while no page has started (see offline.js), and removes the old one's files.
      if (navigator.serviceWorker?.controller) {
        navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      }
    </script>
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <img src="icon.svg" width="96" height="96" alt="" />
        Pupil Gauge
        <progress aria-label="Pupil Gauge"></progress>
      </div>
    </div>
  </body>
</html>
