<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!--preview-tags-->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="../assets/brand/favicon.png" sizes="48x48" />
    <link rel="icon" href="../assets/brand/favicon.svg" type="image/svg+xml" />
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <noscript>This story is decrypted in your browser, which needs JavaScript turned on.</noscript>
    <div id="root"></div>
  </body>
</html>
