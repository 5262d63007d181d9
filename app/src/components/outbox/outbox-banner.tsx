import type { ReactNode } from 'react';

export function OutboxBanner(): ReactNode {
  return null;
}
