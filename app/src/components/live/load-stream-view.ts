import type { ComponentType } from 'react';

import type { StreamViewProps } from './stream-view';

/** Not React.lazy, which would remember a failed download and leave Retry nothing to do. */
export async function loadStreamView(): Promise<ComponentType<StreamViewProps>> {
  return (await import('./stream-view')).StreamView;
}
