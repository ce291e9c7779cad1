const tokens = require('./theme/tokens.json');

const mapColors = (colors, mapEntry) => Object.fromEntries(Object.entries(colors).map(mapEntry));
const createVariables = (colors) => mapColors(colors, ([name, value]) => [`--color-${name}`, value]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of a custom font is its own family on a phone, so `font-bold` selects a family, not a weight.
  // Preflight resets HTML elements, and would override the placeholder colour in the browser preview.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...tokens.fixed,
      ...mapColors(tokens.light, ([name]) => [name, `var(--color-${name})`]),
    },
    fontFamily: {
      medium: 'PlusJakartaSans_500Medium',
      italic: 'PlusJakartaSans_500Medium_Italic',
      semibold: 'PlusJakartaSans_600SemiBold',
      bold: 'PlusJakartaSans_700Bold',
      extrabold: 'PlusJakartaSans_800ExtraBold',
    },
    extend: { borderRadius: { card: '20px' } },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': createVariables(tokens.light), '.dark:root': createVariables(tokens.dark) }),
  ],
};
