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
