<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <title>Papertell test host</title>
    <link rel="icon" href="data:," />
    <style>
      /* The safe-area library measures a probe element on resize, and must not find it in transition. */
      body > div {
        transition: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
