import type { Directory, GroupChat, Member } from '../organisations/directory';
import { lineageOf } from '../organisations/directory';
import { messageFor } from './message';
import { recipientsOf } from './recipients';
import type { AlertEvent, Audience, Occurrence } from './routing';
import type { EditableEvent } from './rules';

/** The events that a group can follow, and who must act on each. */
const MUST_ACT = {
  hazard_reported: 'head',
  major_hazard_reported: 'head',
  hazard_fixed_on_the_spot: 'assigner',
  hazard_upgraded: 'head',
  hazard_assigned: 'rectifier',
  hazard_due_tomorrow: 'rectifier',
  hazard_rectified: 'assigner',
  hazard_rejected: 'rectifier',
  hazard_closed: null,
  escalated: 'chain',
  round_overdue: 'inspector',
  equipment_overdue: 'keeper',
  critical_alarm: 'head',
  device_alarm: 'head',
  device_offline: 'head',
  sensor_fault: 'head',
} satisfies Partial<Record<EditableEvent, Audience | null>>;
export type GroupEvent = keyof typeof MUST_ACT;
export const GROUP_EVENTS = Object.keys(MUST_ACT) as GroupEvent[];

export function isGroupEvent(event: AlertEvent): event is GroupEvent {
  return event in MUST_ACT;
}

/** With its link, a post of this length still fits one message. */
const MOST_CHARACTERS = 400;

const TO_ACT = {
  zh: (names: string[]) => `请处理：${names.join(' ')}`,
  en: (names: string[]) => `To act: ${names.join(' ')}`,
};

/** Chat tools read tags, Markdown links and @ in a message, so typed ones become their wide forms. */
function inert(typed: string): string {
  return typed
    .replaceAll('<', '＜')
    .replaceAll('>', '＞')
    .replaceAll('@', '＠')
    .replaceAll('](', '] (');
}

export interface Post {
  chat: GroupChat;
  text: string;
  mentioned: Member[];
}

/** One for each group that follows the event in that department. */
export function postsAbout(directory: Directory, occurrence: Occurrence, now: number): Post[] {
  const { event, departmentId } = occurrence;
  if (!isGroupEvent(event)) return [];
  const covering = [null, ...lineageOf(directory.departments, departmentId).map(({ id }) => id)];
  const chats = directory.groupChats.filter(
    (chat) => chat.events.includes(event) && covering.includes(chat.departmentId),
  );
  if (chats.length === 0) return [];
  const audience = MUST_ACT[event];
  const mentioned = audience
    ? recipientsOf(directory, occurrence, now, { [audience]: ['push'] }).map(({ member }) => member)
    : [];
  const names = mentioned.map(({ name }) => `@${inert(name)}`);
  return chats.map((chat) => {
    const { title, body } = messageFor(occurrence, chat.language);
    const lines = [
      inert(title),
      inert(body),
      names.length > 0 && TO_ACT[chat.language](names),
    ].filter(Boolean);
    return { chat, text: [...lines.join('\n')].slice(0, MOST_CHARACTERS).join(''), mentioned };
  });
}
