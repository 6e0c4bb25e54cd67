export interface AdBanner {
  id: string;
  title: string;
  body: string;
  actionLabel: string;
  destination: 'paywall' | 'settings';
}

/** One banner request. Each `on…` call returns its unsubscriber. */
export interface AdSlot {
  load(): void;
  onLoaded(listener: (banner: AdBanner) => void): () => void;
  onFailed(listener: (error: Error) => void): () => void;
}
