import type { HazardDetail } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';

export function AlarmOrigin(_props: { hazard: HazardDetail }): ReactNode {
  return null;
}
