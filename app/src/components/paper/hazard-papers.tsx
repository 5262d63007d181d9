import type { HazardDetail } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';

export function HazardPapers(_props: { hazard: HazardDetail }): ReactNode {
  return null;
}
