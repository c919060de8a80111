import { getResidencyStatus, type Resident } from '@foyer/core';
import { RESIDENCY_APPEARANCES } from '../../components/resident/residency-appearance';
import type { HapticEffect } from '../../platform/app-dependencies';
import { getToday } from '../../services/format/dates';
import type { Tone } from '../../themes/palettes';

const HAPTICS_BY_TONE: Record<Tone, HapticEffect | null> = {
  success: 'success',
  warning: 'warning',
  danger: 'warning',
  neutral: null,
};

/** `success` means only that the one matching resident lives in the user's building. */
export function getResultHaptic(
  residents: Resident[],
  assignedBuildingId: string | null,
): HapticEffect | null {
  const [resident] = residents;
  if (!resident || residents.length > 1) {
    return 'warning';
  }
  const { kind } = getResidencyStatus(resident, assignedBuildingId, getToday());
  return HAPTICS_BY_TONE[RESIDENCY_APPEARANCES[kind].tone];
}
