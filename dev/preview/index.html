<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Safelight</title>
    <link rel="icon" href="../../src/assets/artwork/logo.svg" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="photo-picker"></div>
    </div>
    <aside id="dev-menu"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
