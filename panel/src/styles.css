@tailwind base;
@tailwind utilities;

body {
  @apply text-sm/[22px] text-text;
  font-family: 'Inter Variable', sans-serif;
}
