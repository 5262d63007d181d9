import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { ToEntrance, useAdmitted, wantedLink } from '@/components/navigation/gate';

function ToFirstScreen(): null {
  // Returns to the signed-in stack if it lies beneath, where a redirect would mount a second one.
  useFocusEffect(useCallback(() => router.dismissTo(wantedLink() ?? '/tasks'), []));
  return null;
}

export default function Home(): ReactNode {
  return useAdmitted() ? <ToFirstScreen /> : <ToEntrance />;
}
