<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Fantamates</title>
    <meta name="description" content="Fantasy football with your own teammates." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FDFDFC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F0E0B" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fdfdfc;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0e0b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fantamates needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
