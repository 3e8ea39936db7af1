@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf')
    format('woff2');
  font-display: block;
}

:root {
  --page: #f1f2f7;
  --focus: #085ca7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #040303;
    --focus: #83add3;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
}

/* The browser would take a swipe to the previous tab for its own Back. */
@media (pointer: coarse) {
  html {
    overscroll-behavior-x: none;
  }
}

* {
  scrollbar-width: thin;
}

/* Generated content keeps icons out of copied text and out of find-in-page. */
[data-glyph]::before {
  content: attr(data-glyph);
}

[data-touch='true'] {
  cursor: pointer;
}

@media (hover: hover) {
  [data-touch='true']:hover {
    box-shadow: inset 0 0 0 400px var(--hovered);
  }
}

[data-touch='true']:active {
  box-shadow: inset 0 0 0 400px var(--pressed);
}

/* As a flex box, a screen's scroller would lay its content out twice. */
#root [data-page-scroller] {
  display: block;
}

#root [data-page-scroller] > * {
  min-height: 100%;
}

/* The closed drawer is only moved aside, where Tab and screen readers would still reach it. */
[data-closed='true'] {
  visibility: hidden;
  transition: visibility 0s 0.3s;
}

.stack {
  position: relative;
  isolation: isolate;
  flex: 1;
}

/* Without a bounded height, a list renders every row. */
.stack > * {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* A covered screen keeps its layout and scroll position, so that going back is quick. */
.stack > [aria-hidden='true'] {
  content-visibility: hidden;
  /* Out of the pointer's way. An inherited property would have the whole screen styled again. */
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .stack > [aria-hidden='true'] {
    visibility: hidden;
  }
}

[data-surface='brand'] {
  --focus: #fff;
}

body :focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

body :is([role='main'], [role='navigation']):focus-visible {
  outline: none;
}

body [role='button']:focus-visible {
  outline-offset: 1px;
}

/* A field's frame shows the focus instead. */
[data-frame] :is(input, textarea, select):focus-visible {
  outline: none;
}

[data-frame]:has(:is(input, textarea, select):focus) {
  outline: 2px solid var(--focus);
  outline-offset: -1px;
}

[data-frame] select {
  appearance: none;
  cursor: pointer;
  text-overflow: ellipsis;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition-duration: 0s !important;
  }
}

@page {
  margin: 10mm;
}

@media print {
  :root {
    --page: #fff;
  }

  :has([data-print='page']),
  [data-print='page'] {
    position: static !important;
    display: block !important;
    height: auto !important;
    overflow: visible !important;
    transform: none !important;
    contain: none !important;
    background: none !important;
  }

  #root :focus-visible {
    outline: none;
  }

  #root [data-print='hide'],
  #root :has(> [data-print='menu']),
  #root [aria-hidden='true']:has([data-print='page']) {
    display: none !important;
  }

  [data-print='title']::before {
    content: attr(data-company);
    font:
      600 13px system-ui,
      sans-serif;
    text-align: center;
  }

  [data-print='title'],
  [data-print='title'] * {
    color: #000 !important;
    background: none !important;
  }

  [data-print='page'] {
    print-color-adjust: exact;
    zoom: 0.75;
    max-width: none !important;
    padding: 0 !important;
  }

  [data-print='page'] > * {
    margin-bottom: 12px !important;
  }

  /* Only a real table repeats its header on each sheet, and fits its columns to their contents. */
  #root [role='table'] {
    display: table;
    width: 100%;
    border-collapse: collapse;
  }

  #root :has(> [role='table']) {
    display: block;
    width: 100%;
  }

  #root [role='row'] {
    display: table-row;
    position: static;
  }

  #root [role='row']:first-child {
    display: table-header-group;
  }

  #root :is([role='cell'], [role='columnheader']) {
    display: table-cell;
    position: static;
    width: auto !important;
    align-content: normal;
    vertical-align: middle;
  }

  #root [role='columnheader'] {
    padding: 8px;
  }

  /* Chromium leaves a button's box, and all in it, out of a repeated header. */
  #root [role='columnheader'] * {
    display: contents;
  }

  #root [role='columnheader'][data-figure] {
    text-align: right;
  }

  #root [role='cell'] > * {
    display: flex;
    min-height: 0;
    margin-block: 0;
  }

  :where([role='cell'] > *) {
    width: fit-content;
  }

  #root [role='cell'][data-figure] > * {
    margin-left: auto;
    overflow-wrap: normal;
  }

  [data-print='together'],
  [role='row'],
  [role='img'] {
    break-inside: avoid;
  }
}
