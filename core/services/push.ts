import type { StormAlert } from '../api/alerts';

/** A push vendor's side on the device. The server hands alerts to the same vendor's sender. */
export interface PushService {
  /** Ties this device to the signed-in account. Called at each launch, once notifications are allowed. */
  register(): Promise<void>;
  /** Hears alerts that are pushed while the app runs. Returns how to stop. */
  onAlert(handler: (alert: StormAlert) => void): () => void;
  setRadius(km: number): Promise<void>;
}
