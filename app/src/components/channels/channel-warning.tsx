import type { ReactNode } from 'react';

export function ChannelWarning(): ReactNode {
  return null;
}
