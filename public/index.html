<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="A private log of fuel, economy and maintenance." />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Brimlog</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f4f5, #0d1527);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Brimlog needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
