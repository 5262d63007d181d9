import { type ReactNode, useEffect } from 'react';

import type { AutoplayProps } from './autoplay-type';

/** Starts the video beside it. A phone never refuses, so there is nothing to draw. */
export function Autoplay({ player }: AutoplayProps): ReactNode {
  useEffect(() => {
    player?.play();
  }, [player]);
  return null;
}
