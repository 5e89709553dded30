export type PushPermission = 'granted' | 'denied' | 'unasked';

export interface PushMessage {
  title: string;
  body: string;
  /** The product that it opens. */
  productId: string;
}

export interface Alarm extends PushMessage {
  id: string;
  /** By the device's clock. */
  at: number;
}

/** The shipped versions are local. One with a vendor would also save its token with `PATCH /me`. */
export interface PushService {
  /** Asks for permission, unless the user has answered before. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Calls back when the user opens a notification. Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Replaces every waiting alarm. `topic` names them in the system's settings. */
  schedule(alarms: Alarm[], topic: string): Promise<void>;
}
