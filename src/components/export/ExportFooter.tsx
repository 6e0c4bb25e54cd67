import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Checkbox } from '@/components/ui';
import { navigateHome } from '@/lib/navigation';
import type { ExportSession } from './useExport';

export function ExportFooter({
  session,
}: {
  session: ExportSession;
}): ReactNode {
  // Editing means leaving this screen, which clears the reminder.
  const [isReviewed, setIsReviewed] = useState(false);
  const { file, pageCount, pageIndex, isDelivering } = session;
  const isDisabled = !file || isDelivering;
  return (
    <>
      <View className="-my-1">
        <Checkbox
          label="I reviewed this image"
          isChecked={isReviewed}
          onChange={setIsReviewed}
        />
      </View>
      <Button
        variant="save"
        label={pageCount > 1 ? `Save ${pageCount} pages` : 'Save as new image'}
        isDisabled={isDisabled}
        onPress={session.saveFiles}
      />
      <View className="flex-row gap-rowGap">
        <Button
          label={pageCount > 1 ? `Share page ${pageIndex + 1}` : 'Share'}
          className="shrink grow"
          isDisabled={isDisabled}
          onPress={session.shareFile}
        />
        <Button
          variant="quiet"
          label="Keep as draft"
          className="shrink"
          onPress={navigateHome}
        />
      </View>
    </>
  );
}
