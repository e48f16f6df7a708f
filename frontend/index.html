<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sugarhouse planner</title>
    <link rel="icon" href="../mobile/public/icon-192.png" />
  </head>
  <body>
    <noscript>The planner needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
