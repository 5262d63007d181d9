import type { Verb } from '@safety/domain/accounts/access';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Cctv from 'lucide-react-native/icons/cctv';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useWaitingAlarms } from '@/components/devices/use-waiting-alarms';
import { useWaitingExams } from '@/components/exams/use-waiting-exams';
import { useWaitingTasks } from '@/components/inspections/use-waiting-tasks';
import { useApi } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';

export interface Destination {
  /** The route is `/name`, and the label is this key of the `navigation` translations. */
  name: ParseKeys<'navigation'>;
  icon: LucideIcon;
  /** Who is shown it. */
  verb: Verb;
  /** Who may open one of its items, where that is more people than are shown the list. */
  itemVerb?: Verb;
  /** A `tab` has its route in `(tabs)`. The `action` is the round button in the middle of the bar. */
  place: 'tab' | 'action' | 'drawer';
  /** For people with this verb it moves to the drawer, to make room for another tab. */
  yieldsTo?: Verb;
  /** How many things there are waiting on this person. */
  useWaiting?: () => number | undefined;
}

const DESTINATIONS: readonly Destination[] = [
  {
    name: 'tasks',
    icon: ClipboardCheck,
    verb: 'member',
    place: 'tab',
    useWaiting: useWaitingTasks,
  },
  {
    name: 'hazards',
    icon: TriangleAlert,
    verb: 'member',
    place: 'tab',
    useWaiting: () => useApi(hazardApi.counts).data?.waiting,
  },
  { name: 'report', icon: Plus, verb: 'hazard.report', place: 'action' },
  { name: 'exams', icon: GraduationCap, verb: 'member', place: 'tab', useWaiting: useWaitingExams },
  {
    name: 'dashboard',
    icon: ChartColumn,
    verb: 'records.read',
    place: 'tab',
    yieldsTo: 'grid.use',
  },
  { name: 'grid', icon: MapIcon, verb: 'grid.use', place: 'tab' },
  {
    name: 'devices',
    icon: Cctv,
    verb: 'records.read',
    place: 'drawer',
    useWaiting: useWaitingAlarms,
  },
  {
    name: 'equipment',
    icon: FireExtinguisher,
    verb: 'records.read',
    itemVerb: 'member',
    place: 'drawer',
  },
  { name: 'audit', icon: ScrollText, verb: 'records.read', place: 'drawer' },
  { name: 'ledger', icon: Table, verb: 'records.read', place: 'drawer' },
  { name: 'emergency', icon: Siren, verb: 'member', place: 'drawer' },
  { name: 'admin', icon: Building, verb: 'organisation.manage', place: 'drawer' },
  { name: 'settings', icon: Settings, verb: 'member', place: 'drawer' },
];

export function useDestinations(place: Destination['place']): Destination[] {
  const { verbs } = useMembership();
  const placeOf = (row: Destination): Destination['place'] =>
    row.yieldsTo && verbs.includes(row.yieldsTo) ? 'drawer' : row.place;
  return DESTINATIONS.filter((row) => placeOf(row) === place && verbs.includes(row.verb));
}

/** The destination that a path or a route's name lies within. */
export function destinationOf(path: string): Destination | undefined {
  const first = path.split('/').find(Boolean);
  return DESTINATIONS.find(({ name }) => name === first);
}
