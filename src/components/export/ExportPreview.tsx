import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, IconButton, MeasuredView, Touchable } from '@/components/ui';
import { formatPixelSize } from '@/lib/copy/counts';
import type { ExportFile } from '@/lib/drafts/exportFiles';
import { clampValue } from '@/lib/geometry/rect';
import { ChevronLeftIcon, ChevronRightIcon } from '@/lib/icons';
import { usePlan } from '@/lib/stores/context';
import type { ExportSession } from './useExport';

// In dp: the header, the details check, the size line and the footer.
const SURROUNDING_HEIGHT = 440;
const AD_HEIGHT = 62;
const MIN_PREVIEW_WIDTH = 110;

interface ExportPreviewProps {
  file: ExportFile;
  session: ExportSession;
}

function PageSelector({
  pageIndex,
  pageCount,
  setPageIndex,
}: ExportSession): ReactNode {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <AppText
        aria-live="polite"
        variant="value"
      >{`Page ${pageIndex + 1} of ${pageCount}`}</AppText>
      <IconButton
        icon={ChevronRightIcon}
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </View>
  );
}

/** Shows the exported file itself, whole or at full width. */
export function ExportPreview({
  file,
  session,
}: ExportPreviewProps): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const fitHeight =
    useWindowDimensions().height -
    SURROUNDING_HEIGHT -
    (usePlan().hasAds ? AD_HEIGHT : 0);
  const aspectRatio = file.width / file.height;
  return (
    <View className="gap-2">
      {session.pageCount > 1 && <PageSelector {...session} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="detail" tone="readout">
          {formatPixelSize(file)}
        </AppText>
        <AppText aria-hidden variant="detail" tone="secondary">
          {isEnlarged ? 'Tap to fit' : 'Tap to enlarge'}
        </AppText>
      </View>
      <MeasuredView className="rounded-block bg-surface-raised">
        {(available) => {
          const width = isEnlarged
            ? available.width
            : clampValue(
                fitHeight * aspectRatio,
                MIN_PREVIEW_WIDTH,
                available.width,
              );
          return (
            <Touchable
              aria-label="Enlarge preview"
              aria-expanded={isEnlarged}
              className="items-center"
              pressedScale={1}
              onPress={() => setIsEnlarged(!isEnlarged)}
            >
              <Image
                source={{ uri: file.uri }}
                accessibilityLabel="Export preview"
                cachePolicy="none"
                style={{ width, height: width / aspectRatio }}
              />
            </Touchable>
          );
        }}
      </MeasuredView>
    </View>
  );
}
