import type { AuditEvent, AuditFilter } from '@safety/domain/audit/api';
import { phraseFor } from '@safety/domain/audit/catalogue';
import type { Finding } from '@safety/domain/audit/integrity';
import { sentenceOf } from '@safety/domain/audit/wording';
import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMembership } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { eventColour } from './event-colour';
import { EventDetails } from './event-details';
import { Highlighted } from './highlighted';
import { openHistory } from './history-link';

/** The subject's own screen, if it has one that the reader may open. */
function useSubjectRoute({ entity, entityId, detail }: AuditEvent): Href | false | undefined {
  const { verbs } = useMembership();
  const routes: Record<string, Href | false> = {
    hazard: `/hazards/${entityId}`,
    task: `/tasks/${entityId}`,
    checklist: verbs.includes('template.manage') && `/checklists/${entityId}`,
    task_template: verbs.includes('template.manage') && `/tasks/templates/${entityId}`,
    crew: verbs.includes('template.manage') && `/shifts/crews/${entityId}`,
    record: (detail.finding as Finding | null | undefined)?.path ?? false,
    device: `/devices/${entityId}`,
    equipment: `/equipment/${entityId}`,
    alarm: typeof detail.deviceId === 'string' && `/devices/${detail.deviceId}`,
    user: verbs.includes('organisation.manage') && `/admin/people/${entityId}`,
  };
  return routes[entity];
}

interface LinkProps {
  icon: typeof User;
  text: string;
  /** Whose history it is, for a screen reader. */
  name: string;
  onPress: () => void;
  testID: string;
}

function HistoryShortcut({ icon, text, name, ...props }: LinkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable
      {...props}
      aria-label={t('audit:history.of', { name })}
      className="min-h-12 shrink flex-row items-center gap-1 px-2"
    >
      <Icon as={icon} size={16} color="selection" />
      <Text variant="label" numberOfLines={1} className="shrink text-selection">
        {text}
      </Text>
    </Tappable>
  );
}

interface EventCardProps {
  event: AuditEvent;
  filter: AuditFilter;
}

export function EventCard({ event, filter }: EventCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const route = useSubjectRoute(event);
  const { entity, entityId, actorId, actorName, subject } = event;
  const sentence = sentenceOf(actorName, phraseFor(event), subject, language);
  const ofSubject = entity === 'user' ? { personId: entityId } : { entityId };
  const isElsewhere = (id: string): boolean => id !== filter.entityId && id !== filter.personId;
  const words = (
    <View className="flex-1 gap-1">
      <Text variant="strong">
        <Highlighted text={sentence} q={filter.q} />
      </Text>
      <EventDetails event={event} q={filter.q} />
    </View>
  );
  return (
    <Card
      testID={`event-${entity}-${event.action}`}
      stripe={eventColour(event)}
      className="gap-0 pb-0 pr-2 pt-3"
    >
      {route ? (
        <Tappable
          testID="open-subject"
          className="min-h-12 flex-row items-center gap-2"
          onPress={() => router.push(route)}
        >
          {words}
          <Icon as={ChevronRight} color="muted" />
        </Tappable>
      ) : (
        <View className="flex-row pr-2">{words}</View>
      )}
      <View className="min-h-12 flex-row items-center">
        <Text variant="meta" className="grow">
          {format.dateTime(event.at, 'HH:mm:ss')}
        </Text>
        {actorId && actorName && isElsewhere(actorId) ? (
          <HistoryShortcut
            testID="actor-history"
            icon={User}
            text={actorName}
            name={actorName}
            onPress={() => openHistory({ personId: actorId })}
          />
        ) : null}
        {entity !== 'record' && entityId !== actorId && isElsewhere(entityId) ? (
          <HistoryShortcut
            testID="subject-history"
            icon={ListOrdered}
            text={t('audit:history.short')}
            name={subject}
            onPress={() => openHistory(ofSubject)}
          />
        ) : null}
      </View>
    </Card>
  );
}
