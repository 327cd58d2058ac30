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
