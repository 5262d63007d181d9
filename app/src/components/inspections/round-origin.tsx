import type { HazardDetail } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';

export function RoundOrigin(_props: { hazard: HazardDetail }): ReactNode {
  return null;
}
