<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>FieldStack</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid green;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
