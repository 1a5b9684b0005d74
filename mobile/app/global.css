@tailwind base;
@tailwind components;
@tailwind utilities;

/* The rest is for browsers; NativeWind skips rules that name no class. */
body {
  background: theme('colors.field');
}

:focus-visible {
  outline: 2px solid theme('colors.brand');
  outline-offset: 2px;
}

/* Text takes its room as on a phone: it shrinks only where asked to, and then breaks a long word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* Tailwind's reset would make placeholders too pale to read. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.ink-muted');
}

/* A covered screen keeps its layout: without one, its list measures empty rows and loses its place. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
