<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0d0f1a;
      }
      #root {
        display: flex;
      }
      .obstacle {
        box-sizing: border-box;
        max-width: 32em;
        height: 100%;
        margin: 0 auto;
        padding: 3em 1.5em;
        overflow: auto;
        color: #fff;
        font: 1.0625rem/1.5 sans-serif;
      }
      .obstacle h1 {
        font-size: 1.4em;
        line-height: 1.25;
      }
    </style>
  </head>
  <body>
    <noscript>
      <div class="obstacle">
        <h1>The diary needs JavaScript</h1>
        <p>Turn it on in the browser’s settings, then reload this page.</p>
      </div>
    </noscript>
    <div id="root"></div>
  </body>
</html>
