@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: theme('colors.surround');
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

[role]:focus-visible,
[tabindex]:focus-visible {
  outline: 2px solid theme('colors.brass');
  outline-offset: 1px;
}

textarea {
  field-sizing: content;
}

/* An inactive tab stays mounted behind the active one, where the keyboard could otherwise reach it. */
[aria-hidden='true']:has([tabindex]) {
  visibility: hidden;
}
