<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F3EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171411" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="A carbohydrate counter and food diary for families." />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <title>Carb Diary</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A swipe belongs to the app: it must not go back a page, or reload it. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #f7f3ec;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Drawn inside the control, where no list can clip it, and in two tones, for any fill. */
      :is(button, a, [tabindex]):not(input, textarea, [role='none']):focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      ::selection {
        background: rgba(149, 138, 123, 0.35);
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171411;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Carb Diary needs JavaScript. Carb Diary a besoin de JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
