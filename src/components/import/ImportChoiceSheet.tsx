import type { ReactNode } from 'react';
import { AppText, Sheet, SheetChoice } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { ImagesIcon, LayoutGridIcon } from '@/lib/icons';
import { useAppModel } from '@/lib/stores/context';

interface ImportChoiceSheetProps {
  imageCount: number;
  droppedCount: number;
}

export function ImportChoiceSheet({
  imageCount,
  droppedCount,
}: ImportChoiceSheetProps): ReactNode {
  const { chooseMode, dismissPhase } = useAppModel().importStore.getState();
  return (
    <Sheet
      title={`${imageCount} images`}
      height={droppedCount > 0 ? 360 : 304}
      onClose={dismissPhase}
    >
      {droppedCount > 0 && (
        <AppText role="alert" variant="compact" tone="caution">
          {`Your plan imports ${imageCount} images at a time, so ${formatCount(droppedCount, 'was', 'were')} left out.`}
        </AppText>
      )}
      <SheetChoice
        icon={ImagesIcon}
        label="Edit each"
        description="One draft for each image."
        onPress={() => chooseMode('each')}
      />
      <SheetChoice
        icon={LayoutGridIcon}
        label="Combine"
        description="Stitch or tile them into one image."
        onPress={() => chooseMode('combine')}
      />
    </Sheet>
  );
}
