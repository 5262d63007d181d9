import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuditViews } from './audit-frame';
import { DayView } from './day-view';
import { EventsView } from './events-view';
import { IntegrityView } from './integrity-view';

const VIEWS = { events: EventsView, day: DayView, integrity: IntegrityView };

export function AuditScreen(): ReactNode {
  const asked = useLocalSearchParams().view;
  const Shown = VIEWS[useAuditViews().find((view) => view === asked) ?? 'events'];
  return <Shown />;
}
