<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/resort/icon" />
    <link rel="apple-touch-icon" href="/resort/icon" />
    <link rel="manifest" href="/resort/manifest" />
    <style>
      @font-face {
        font-family: PlusJakartaSans-Medium;
        src: url(/app/fonts/medium.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(/app/fonts/bold.woff2);
        font-weight: 700;
        font-display: swap;
      }
      /* Letters that the typeface lacks fall to the device's own font for the page's language. */
      html {
        --font-medium: PlusJakartaSans-Medium, system-ui, sans-serif;
        --font-bold: PlusJakartaSans-Bold, system-ui, sans-serif;
      }
      /* sans-serif follows the language. system-ui would give Japanese a Chinese phone's shapes. */
      html:is(:lang(ja), :lang(zh), :lang(ko)) {
        --font-medium: PlusJakartaSans-Medium, sans-serif;
        --font-bold: PlusJakartaSans-Bold, sans-serif;
        line-break: strict;
      }
      html:lang(ja) {
        word-break: auto-phrase;
      }
      html:lang(ko) {
        word-break: keep-all;
      }
      /* Two typefaces in one Russian word would show. */
      html:lang(ru) {
        --font-medium: system-ui, sans-serif;
        --font-bold: system-ui, sans-serif;
      }
      html:is(:lang(de), :lang(ru)) {
        -webkit-hyphens: auto;
        hyphens: auto;
        hyphenate-limit-chars: 13 4 4;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f7fb;
        -webkit-font-smoothing: antialiased;
      }
      /* Seen only while the app's code is on its way. */
      body::before {
        content: '';
        position: fixed;
        inset: calc(50% - 48px) calc(50% - 48px);
        z-index: -1;
        border-radius: 22px;
        background: url(/app/icon-192.png) center / cover;
      }
      #root {
        display: flex;
      }
      :is(button, [role='checkbox'], [role='radio'], [role='switch'], [role='tab']):active:not(
          [aria-disabled='true']
        ) {
        opacity: 0.7;
      }
      /* A tap passes through a control that has only just come here (components/steady). */
      [data-arriving] {
        pointer-events: none;
      }
      /* A screen behind another is out of the keyboard's reach, and is not laid out as it changes. */
      [data-covered] {
        visibility: hidden;
        content-visibility: hidden;
      }
      /* So that what takes the focus is scrolled clear of an edge or a floating bar. */
      :is(button, input, textarea, [tabindex]) {
        scroll-margin-block: 16px 80px;
      }
      /* Two rings, so that focus shows on navy as well as on white. */
      :is(button, [tabindex]):not(input, textarea):focus-visible {
        outline: 2px solid #173b6c;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffc27d;
      }
      /* A row with no padding of its own wears the ring outside, clear of its words. */
      [data-unframed][tabindex]:focus-visible {
        outline-offset: 3px;
        border-radius: 8px;
        box-shadow: 0 0 0 3px #ffc27d;
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-rise] {
          animation: rise 200ms ease-out;
        }
        [data-appear] {
          animation: appear 500ms;
        }
        [data-pulse] {
          animation: pulse 1600ms infinite;
        }
      }
      [data-pulse] {
        opacity: 0;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      @keyframes pulse {
        from {
          opacity: 0.5;
        }
        to {
          transform: scale(1.8);
        }
      }
      @keyframes rise {
        from {
          transform: translateY(48px);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Aplikasi ini memerlukan JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
