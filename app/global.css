@import 'tailwindcss/theme.css' layer(theme);
/* Outside any layer, so that classes win over react-native-web's own rules. */
@import 'tailwindcss/utilities.css' source('./src');
@import 'nativewind/theme';
@plugin './tailwind-palette.js';

/* Sizes are in pixels because a rem is 14 on a phone and 16 in a browser. */
@theme {
  --color-*: initial;
  --spacing: 4px;
  --text-xs: 12px;
  --text-sm: 14px;
  --text-base: 16px;
  --text-lg: 18px;
  --text-xl: 20px;
  --text-2xl: 24px;
  --text-3xl: 30px;
  --text-4xl: 36px;
  --text-5xl: 48px;
  --radius: 4px;
  --radius-sm: 4px;
  --radius-md: 6px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
  --radius-full: 9999px;
  --container-dialog: 420px;
  --container-sheet: 560px;
  --container-form: 640px;
  --container-page: 960px;
}
