<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Bookcubby</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root > p {
        margin: auto;
        padding: 24px;
        font: 15px system-ui;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #85859180 transparent;
      }
      /* A covered screen keeps its layout, as on a tablet, or its lists would lose their place. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Building Bookcubby. The first time takes about a minute.</p></div>
    <script defer src="/dev/main.bundle?platform=web&BUNDLE_OPTIONS"></script>
  </body>
</html>
