<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Litremark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/global.css" />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-ui"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
