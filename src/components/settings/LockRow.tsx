import { type ReactNode, useCallback, useEffect } from 'react';
import { showToast, ToggleRow } from '@/components/ui';
import { useTask } from '@/lib/hooks/useTask';
import { useAppModel, useSettings } from '@/lib/stores/context';
import { saveSetting } from './saveSetting';

export function LockRow(): ReactNode {
  const { lockStore, services } = useAppModel();
  const { lockEnabled } = useSettings();
  const [availability, checkAvailability] = useTask(
    useCallback(() => services.authentication.isAvailable(), [services]),
  );
  const isUnavailable = availability.status === 'done' && !availability.result;

  // The user may have left the app to set a passcode.
  useEffect(
    () => services.lifecycle.subscribe(checkAvailability),
    [services, checkAvailability],
  );

  async function changeLock(isOn: boolean): Promise<void> {
    const result = await lockStore.getState().setLockEnabled(isOn);
    if (result === 'unavailable') checkAvailability();
    if (result === 'failed')
      showToast(
        'danger',
        "Couldn't confirm that it's you. The lock is unchanged.",
      );
  }

  return (
    <ToggleRow
      title="App lock"
      detail={
        isUnavailable
          ? 'Set up a passcode on this device to use the lock.'
          : 'Asks at launch, and after a minute in the background.'
      }
      isOn={lockEnabled}
      isDisabled={isUnavailable}
      onChange={(isOn) => saveSetting(changeLock(isOn))}
    />
  );
}
