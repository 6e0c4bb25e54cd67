import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const CONTENT_COLUMN = 'w-full max-w-contentWidth self-center px-gutter';

interface ScreenProps {
  header?: ReactNode;
  /** Fills the space between header and footer, edge to edge. */
  children: ReactNode;
  footer?: ReactNode;
  /** A sheet or dialog. A native modal would escape the app-switcher blur. */
  overlay?: ReactNode;
}

export function Screen({
  header,
  children,
  footer,
  overlay,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-surface-page">
      <View
        aria-hidden={Boolean(overlay)}
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {header}
        <View className="flex-1">{children}</View>
        {footer && (
          <View className={`${CONTENT_COLUMN} gap-rowGap pb-3 pt-2`}>
            {footer}
          </View>
        )}
      </View>
      {overlay}
    </View>
  );
}

/** A scrolling column with the standard gutters. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      <View className={`${CONTENT_COLUMN} gap-tileGap pb-sectionGap pt-2`}>
        {children}
      </View>
    </ScrollView>
  );
}
