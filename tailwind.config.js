const { colors, radii, layout } = require('./src/shared/theme/tokens');

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      spacing: { gutter: `${layout.gutter}px` },
    },
  },
};
