export type Permission = 'granted' | 'denied';

/** A restored marker can have notify on before the user was ever asked. On Android the markers' channel can be turned off while the app's notifications are allowed. */
export type Delivery = Permission | 'unasked' | 'channel_blocked';

export interface NotificationGateway {
  requestPermission(): Promise<Permission>;
  /** A second notification for the same watchpoint replaces the first. */
  notify(title: string, body: string, watchpointId?: string): Promise<void>;
  /** False where the platform cannot notify at all. */
  readonly isSupported: boolean;
  /** Reads the permission without asking for it. */
  checkPermission(): Promise<Delivery>;
  dismiss(watchpointId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: (watchpointId: string) => void): () => void;
}
