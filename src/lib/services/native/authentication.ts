import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { DeviceAuthentication } from '@/lib/services/device';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** isEnrolledAsync would miss a device that has only a passcode. */
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const authentication: DeviceAuthentication = {
  isAvailable,
  async authenticate(promptMessage) {
    try {
      const result = await authenticateAsync({
        promptMessage,
        disableDeviceFallback: false,
      });
      if (result.success) return 'success';
      if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
      // The error for a removed passcode differs by platform and OS version.
      return (await isAvailable()) ? 'failed' : 'unavailable';
    } catch {
      // Android rejects when it has no foreground activity.
      return 'failed';
    }
  },
};
