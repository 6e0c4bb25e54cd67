export const colors = {
  surface: {
    page: '#14151a',
    panel: '#1e1f29',
    raised: '#282a36',
    control: '#44475a',
  },
  ink: { primary: '#f8f8f2', secondary: '#c9c9cc', ornament: '#6272a4' },
  tone: {
    action: '#bd93f9',
    heading: '#ffb86c',
    readout: '#8be9fd',
    done: '#50fa7b',
    caution: '#f1fa8c',
    danger: '#ff5555',
    pro: '#ff79c6',
  },
} as const;

export const fonts = {
  regular: 'JetBrainsMono_400Regular',
  emphasis: 'JetBrainsMono_500Medium',
} as const;

/** Every glyph of JetBrains Mono is this share of the font size wide. */
export const GLYPH_ADVANCE = 0.6;

/** [font size, line height] in dp. */
export const typeScale = {
  display: [24, 34],
  title: [18, 27],
  label: [16, 24],
  text: [14, 22],
  compact: [13, 20],
  detail: [12, 18],
  tag: [11, 15],
} as const;

export const spacing = {
  gutter: 20,
  inset: 16,
  tileGap: 12,
  rowGap: 8,
  sectionGap: 24,
  touchTarget: 44,
  contentWidth: 640,
} as const;

export const radii = {
  field: 10,
  block: 12,
  dialog: 16,
  pill: 20,
  notice: 24,
} as const;

// Reanimated defaults mass to 4, which would halve each damping ratio.
export const springs = {
  press: { damping: 26, stiffness: 320, mass: 1 },
  select: { damping: 22, stiffness: 220, mass: 1 },
  appear: { damping: 18, stiffness: 200, mass: 1 },
  glide: { damping: 32, stiffness: 170, mass: 1 },
} as const;
