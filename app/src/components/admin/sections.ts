import type { OrganisationType } from '@safety/domain/accounts/roles';
import type { OrganisationStructure } from '@safety/domain/organisations/api';
import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cctv from 'lucide-react-native/icons/cctv';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Network from 'lucide-react-native/icons/network';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Siren from 'lucide-react-native/icons/siren';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';

export const ADMIN_GROUPS = ['structure', 'alerting', 'training', 'organisation'] as const;

interface AdminSection {
  group: (typeof ADMIN_GROUPS)[number];
  href: Href & string;
  title: ParseKeys<['common', 'admin', 'shifts']>;
  icon: LucideIcon;
  only?: OrganisationType;
  /** Shown at the right of the row. */
  summary?: (structure: OrganisationStructure) => string | number;
}

function inUse(things: readonly { archived: boolean }[]): number {
  return things.filter(({ archived }) => !archived).length;
}

export const ADMIN_SECTIONS: readonly AdminSection[] = [
  { group: 'structure', href: '/admin/people', title: 'admin:people.title', icon: Users },
  { group: 'structure', href: '/import/staff', title: 'admin:links.staffImport', icon: FileUp },
  { group: 'structure', href: '/admin/codes', title: 'admin:sheet.title', icon: Printer },
  {
    group: 'structure',
    href: '/admin/agency',
    title: 'admin:agency.title',
    icon: Handshake,
    only: 'enterprise',
  },
  {
    group: 'structure',
    href: '/admin/departments',
    title: 'admin:departments.title',
    icon: Network,
    summary: ({ departments }) => inUse(departments),
  },
  {
    group: 'structure',
    href: '/admin/areas',
    title: 'admin:areas.title',
    icon: MapPin,
    summary: ({ areas }) => inUse(areas),
  },
  {
    group: 'structure',
    href: '/admin/job-types',
    title: 'admin:jobTypes.title',
    icon: HardHat,
    summary: ({ jobTypes }) => inUse(jobTypes),
  },
  {
    group: 'structure',
    href: '/cells',
    title: 'admin:links.cells',
    icon: MapIcon,
    only: 'government',
  },
  { group: 'structure', href: '/labels', title: 'admin:links.labels', icon: QrCode },
  { group: 'alerting', href: '/admin/chain', title: 'admin:links.chain', icon: ChevronsUp },
  { group: 'alerting', href: '/admin/routing', title: 'admin:links.routing', icon: BellRing },
  { group: 'alerting', href: '/admin/drill', title: 'admin:links.drill', icon: ListChecks },
  {
    group: 'alerting',
    href: '/admin/channels',
    title: 'admin:links.channels',
    icon: MessageSquare,
  },
  {
    group: 'alerting',
    href: '/admin/group-chats',
    title: 'admin:links.groupChats',
    icon: MessagesSquare,
  },
  { group: 'alerting', href: '/devices', title: 'admin:links.devices', icon: Cctv },
  { group: 'alerting', href: '/admin/emergency', title: 'admin:links.emergency', icon: Siren },
  { group: 'training', href: '/questions', title: 'admin:links.questions', icon: BookOpen },
  { group: 'training', href: '/exam-setup', title: 'admin:links.exams', icon: GraduationCap },
  {
    group: 'organisation',
    href: '/admin/categories',
    title: 'admin:categories.title',
    icon: Tags,
    summary: ({ categories }) => categories.length,
  },
  { group: 'organisation', href: '/shifts', title: 'shifts:title', icon: Clock },
  {
    group: 'organisation',
    href: '/admin/calendar',
    title: 'shifts:calendar.title',
    icon: CalendarDays,
  },
  {
    group: 'organisation',
    href: '/admin/organisation',
    title: 'admin:organisation.title',
    icon: Building,
  },
];
