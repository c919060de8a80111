<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/fonts.css" />
    <link rel="stylesheet" href="/preview/device.css" />
  </head>
  <body>
    <div id="root">
      <p class="loading">Loading. The first build can take a minute.</p>
    </div>
  </body>
</html>
