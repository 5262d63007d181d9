import type { ReactNode } from 'react';

export function NotificationsWarning(): ReactNode {
  return null;
}
