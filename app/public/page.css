html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Text follows the browser's setting for its size, as a phone's follows the system's. */
:root {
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
