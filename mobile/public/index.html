<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F5F6F8" />
    <title>Sugarhouse</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f6f8;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Sugarhouse needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
