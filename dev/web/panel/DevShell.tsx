import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DevControls } from '../../browser/services';
import { DevPanel } from './DevPanel';

// Wider than a tablet in portrait, which the app should fill.
const MIN_FRAMED_WINDOW_WIDTH = 900;

interface DevShellProps {
  controls: DevControls;
  children: ReactNode;
}

/** In a wide window, puts the app in a phone-sized frame beside the dev panel. */
export function DevShell({ controls, children }: DevShellProps): ReactNode {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View
      className={`flex-1 flex-row justify-center bg-black ${isFramed ? 'items-center gap-8 p-3' : ''}`}
    >
      <View
        role="main"
        className={
          isFramed
            ? 'h-full max-h-[894px] w-[414px] overflow-hidden rounded-notice border border-surface-control'
            : 'flex-1'
        }
      >
        {children}
      </View>
      {isFramed && <DevPanel controls={controls} />}
    </View>
  );
}
