import type { ReactNode } from 'react';

export function WechatSection(): ReactNode {
  return null;
}
