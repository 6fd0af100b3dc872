<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="demo-server" content="__DEMO_SERVER__" />
    <title>Business Camera Monitoring</title>
    <link rel="icon" href="../assets/tabs/live@3x.png" />
    <link rel="stylesheet" href="./preview.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <fieldset id="sizes">
      <legend>Preview size</legend>
      <label><input type="radio" name="size" id="phone" checked /> Phone</label>
      <label><input type="radio" name="size" id="landscape" /> Landscape</label>
      <label><input type="radio" name="size" id="tablet" /> Tablet</label>
    </fieldset>
    <main id="device"></main>
  </body>
</html>
