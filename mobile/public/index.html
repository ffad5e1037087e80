<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Turna</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light;
        scrollbar-color: rgb(var(--border)) transparent;
      }
      html.dark,
      html:has(#root:empty) {
        color-scheme: dark;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      body :focus-visible {
        outline: 2px solid rgb(var(--accentText));
        outline-offset: -2px;
      }
      /* A field shows its focus on its own edge. */
      body :is(input, textarea):focus-visible {
        outline: none;
      }
      [data-letters]::before {
        content: attr(data-letters);
      }
      input:autofill {
        background-clip: text;
        -webkit-text-fill-color: rgb(var(--text));
      }
    </style>
  </head>
  <body>
    <noscript>Turna’yı kullanmak için tarayıcınızda JavaScript açık olmalı.</noscript>
    <div id="root"></div>
  </body>
</html>
