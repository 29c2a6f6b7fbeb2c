const { palettes } = require('./src/constants/palette');

// ThemeProvider sets each variable from the active palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map(name => [name, `var(--${name})`]),
);

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { card: '24px', sheet: '28px' },
      maxWidth: { content: '560px' },
    },
  },
};
