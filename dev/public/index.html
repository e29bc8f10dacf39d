<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The stack hides a covered screen with `display: none`. FlashList then measures each row
         as 0 px and mounts all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone draws no browser decoration on form controls. */
      input,
      textarea,
      select {
        outline: none;
      }
      select {
        appearance: none;
        border: 0;
        background: transparent;
        font: inherit;
      }
      option {
        color: CanvasText;
        background: Canvas;
      }
      * {
        scrollbar-width: none;
      }

      body:has(.phone-frame) {
        background: #0b1622;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100% - 24px);
        margin: auto;
        border: 0;
        border-radius: 20px;
        box-shadow: 0 0 0 6px #25303d;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
