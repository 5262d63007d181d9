html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Text follows the browser's setting for its size, as a phone's follows the system's.
   The selector outweighs Tailwind's `:root`, which comes later. */
html:root {
  --text-xs: 0.75rem;
  --text-sm: 0.875rem;
  --text-base: 1rem;
  --text-lg: 1.125rem;
  --text-xl: 1.25rem;
  --text-2xl: 1.5rem;
}

body {
  overflow: hidden;
  background: var(--page);
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* A field shows focus on its frame, and a dialog takes focus only to start the tab order. */
input:focus-visible,
textarea:focus-visible,
[role='dialog']:focus-visible {
  outline: none;
}

/* Focusing a field in a sheet that is still sliding up would scroll the sheet's frame for good. */
#root :has([role='dialog']) {
  overflow: clip !important;
}

/* Before Chrome 88 and iOS 15 these would have no height. */
@supports not (aspect-ratio: 1) {
  .aspect-video {
    height: min(56vw, 360px);
  }

  .evidence-cell {
    height: min(24vw, 140px);
  }
}

#old-browser {
  box-sizing: border-box;
  height: 100%;
  padding: 24px;
  overflow: auto;
  background: #fff;
  color: #262627;
  font: 17px/1.6 sans-serif;
}
