<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parcelbook</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0c051c;
        color-scheme: dark;
      }
      /* A desktop window shows the app centered, at the width of a large phone. */
      #root {
        display: flex;
        height: 100%;
        max-width: 432px;
        margin: 0 auto;
        overflow: hidden;
        background: #1c0c3d;
      }
      /*
       * As on a phone, a covered screen keeps its layout. With `display: none`, a list would
       * measure each row as 0 high and mount them all.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone: a multiline input grows with its text, and scroll bars take no space. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      ::selection {
        background: #7c3aed;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
