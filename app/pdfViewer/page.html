<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:"
    />
    <title>PDF</title>
    <style>
      body {
        margin: 0 auto;
        padding: 10px;
        max-width: 860px;
      }
      .page {
        position: relative;
        margin-bottom: 10px;
        background: white;
        box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
      }
      .hiddenCanvasElement {
        display: none;
      }
      .page canvas,
      .text {
        position: absolute;
        inset: 0;
        width: 100% !important;
        height: 100% !important;
      }
      /* An unseen layer of text over each picture, for screen readers and for copying. */
      .text {
        overflow: hidden;
        line-height: 1;
        text-size-adjust: none;
      }
      .text > * {
        position: absolute;
        color: transparent;
        white-space: pre;
        font-size: calc(var(--total-scale-factor) * var(--font-height, 0px));
        transform: scaleX(var(--scale-x, 1));
        transform-origin: 0 0;
      }
    </style>
  </head>
  <body>
    <!-- scripts -->
  </body>
</html>
