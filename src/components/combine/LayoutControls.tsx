import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ChipGroup,
  SegmentedSwitch,
  Slider,
  SwatchPicker,
} from '@/components/ui';
import type { CombineLayout } from '@/lib/schemas/draft';

const MODE_OPTIONS = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'tiled', label: 'Tiled' },
] as const;

const COLUMN_OPTIONS = [2, 3, 4].map((value) => ({
  value,
  label: `${value} columns`,
}));

export interface LayoutEditProps {
  layout: CombineLayout;
  /** Shows `changes` during a drag, without storing them. */
  onPreview: (changes: Partial<CombineLayout>) => void;
  onChange: (changes: Partial<CombineLayout>) => void;
}

export function LayoutControls({
  layout,
  onPreview,
  onChange,
  joinOffer,
}: LayoutEditProps & { joinOffer: ReactNode }): ReactNode {
  return (
    <>
      <SegmentedSwitch
        label="Mode"
        options={MODE_OPTIONS}
        value={layout.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {layout.mode === 'vertical' ? (
        joinOffer
      ) : (
        <ChipGroup
          label="Columns"
          options={COLUMN_OPTIONS}
          value={layout.columns}
          onChange={(columns) => onChange({ columns })}
        />
      )}
      <Slider
        label="Spacing"
        unit="px"
        min={0}
        max={64}
        value={layout.spacing}
        onPreview={(spacing) => onPreview({ spacing })}
        onChange={(spacing) => onChange({ spacing })}
      />
      <View>
        <AppText variant="detail" tone="secondary">
          Background
        </AppText>
        <SwatchPicker
          label="Background"
          value={layout.background}
          onChange={(background) => onChange({ background })}
        />
      </View>
    </>
  );
}
