const plugin = require('tailwindcss/plugin');

const palette = require('./src/lib/theme/palette.json');

const tokens = Object.keys(palette);
const variables = (scheme) =>
  Object.fromEntries(tokens.map((token) => [`--${token}`, palette[token][scheme]]));

// Makes each colour of the palette a class (`bg-card`, `text-error`) that follows the scheme.
module.exports = plugin(
  ({ addBase }) =>
    addBase({
      ':root': variables('light'),
      '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
    }),
  {
    theme: {
      extend: { colors: Object.fromEntries(tokens.map((token) => [token, `var(--${token})`])) },
    },
  },
);
