import { colors } from '@/theme/tokens';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textColors = [
  colors.ink.primary,
  colors.ink.secondary,
  ...Object.values(colors.tone),
];

test.each(['page', 'panel', 'raised'])(
  'every text colour has 4.5:1 contrast on %s',
  (surface) => {
    const ratios = textColors.map(
      (color) =>
        (getLuminance(color) + 0.05) /
        (getLuminance(colors.surface[surface]) + 0.05),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
