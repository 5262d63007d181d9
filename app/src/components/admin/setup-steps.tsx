import type { ReactNode } from 'react';

export function SetupSteps(): ReactNode {
  return null;
}
