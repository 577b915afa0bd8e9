import type { PickupStatus } from '../../api/generated';
import type { Tone } from '../../theme';

export const PICKUP_STATUSES: readonly PickupStatus[] = ['returned', 'donated', 'missing'];

export const PICKUP_TONES: Record<PickupStatus, Tone> = {
  returned: 'success',
  donated: 'purple',
  missing: 'error',
};
