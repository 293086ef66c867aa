import type { Severity } from '../../core/alerts/rules';
import type { ColorRole } from '../../theme/colors';

export const SEVERITY_TONES = {
  low: 'link',
  moderate: 'caution',
  high: 'danger',
} as const satisfies Record<Severity, ColorRole>;
