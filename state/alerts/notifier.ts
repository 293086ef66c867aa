import type { StormAlert } from '../../core/api/alerts';
import type { Permission } from '../location';

/** The system's notifications, on a phone or in a browser. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  show(notification: NonNullable<StormAlert['notification']>, alert: StormAlert): Promise<void>;
  /** Returns how to stop. */
  onTap(open: (alert: StormAlert) => void): () => void;
}
