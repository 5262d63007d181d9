import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ToEntrance, useAdmitted, wantedLink } from '@/components/navigation/gate';

export default function Home(): ReactNode {
  return useAdmitted() ? <Redirect withAnchor href={wantedLink() ?? '/tasks'} /> : <ToEntrance />;
}
