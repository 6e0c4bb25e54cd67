export interface Network {
  isOnline(): Promise<boolean>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

/** 'unavailable': the device has neither a passcode nor biometrics set up. */
export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. */
  setProtected(isProtected: boolean): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the unsubscriber. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
  /** A monotonic clock that runs through sleep and ignores clock changes. */
  getElapsedMs(): number;
}

export interface BackgroundRunner {
  /** Runs `worklet` off the JavaScript thread. It may call only worklets. */
  runWorklet<Args extends unknown[], Result>(
    worklet: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
}
