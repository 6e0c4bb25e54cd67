import path from 'node:path';
import nativewindPreset from 'nativewind/preset';
import { colors, fonts, radii, spacing, typeScale } from './src/theme/tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convert: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value)]),
  );
}

const formatPixels = (value: number): string => `${value}px`;

export default {
  // src/lib is excluded: Tailwind parses its regular expressions as classes.
  content: ['app', 'src/components', 'dev/web/panel'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    extend: {
      colors,
      spacing: mapValues(spacing, formatPixels),
      borderRadius: mapValues(radii, formatPixels),
      fontFamily: mapValues(fonts, (family) => [family]),
      fontSize: mapValues(typeScale, (sizes) => sizes.map(formatPixels)),
    },
  },
};
