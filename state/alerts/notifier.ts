import type { z } from 'zod';
import { stormAlertSchema, type StormAlert } from '../../core/api/alerts';
import type { Permission } from '../location';

/** What a notification keeps of its alert. */
export const tapTarget = stormAlertSchema.pick({ lat: true, lon: true, cellId: true });

/** The system's notifications, on a phone or in a browser. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  show(notification: NonNullable<StormAlert['notification']>, alert: StormAlert): Promise<void>;
  /** Returns how to stop. */
  onTap(open: (target: z.infer<typeof tapTarget>) => void): () => void;
}
