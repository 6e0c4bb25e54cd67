import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Size } from '@/lib/geometry/rect';

interface MeasuredViewProps {
  className?: string;
  children: (size: Size) => ReactNode;
}

/** Renders its children once its own size is known. */
export function MeasuredView({
  className,
  children,
}: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className={className}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen beneath another one can report a zero size.
        if (width > 0) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
