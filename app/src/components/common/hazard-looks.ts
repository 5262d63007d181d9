import type { HazardLevel, HazardState } from '@safety/domain/hazards/model';

import type { ColorToken, Tone } from '@/lib/theme/colors';

/** A surface filled with the level's colour, and what is readable on it. */
export const LEVEL_LOOKS: Record<HazardLevel, { fill: string; text: string; icon: ColorToken }> = {
  general: { fill: 'bg-general', text: 'text-on-general', icon: 'on-general' },
  major: { fill: 'bg-major', text: 'text-on-major', icon: 'on-major' },
};

export const STATE_TONES: Record<HazardState, Tone> = {
  reported: 'warning',
  assigned: 'info',
  rectifying: 'info',
  awaiting_acceptance: 'selection',
  closed: 'success',
  dismissed: 'neutral',
};
