const { colors, fonts, radii } = require('./src/theme/tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element of the page carries fifty variables, which slows each change of style.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors,
      fontFamily: Object.fromEntries(
        Object.entries(fonts).map(([role, name]) => [role, [name, 'sans-serif']]),
      ),
      borderRadius: Object.fromEntries(Object.entries(radii).map(([role, size]) => [role, `${size}px`])),
      maxWidth: { form: '640px', dialog: '540px' },
      keyframes: { appear: { from: { opacity: '0' } }, highlight: { from: { opacity: '0.8' } } },
      animation: { appear: 'appear 150ms ease-out', highlight: 'highlight 1200ms ease-in-out' },
    },
  },
};
