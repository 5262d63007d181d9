import type { AuditEvent } from '@safety/domain/audit/api';
import { phraseFor } from '@safety/domain/audit/catalogue';
import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import type { Bilingual } from '@safety/domain/common/language';
import { HAZARD_STEP_NAMES } from '@safety/domain/hazards/events';
import { foldArrivals } from '@safety/domain/hazards/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { eventColour } from '@/components/audit/event-colour';
import { EventDetails } from '@/components/audit/event-details';
import { Card } from '@/components/ui/card';
import { TimelineEntry } from '@/components/ui/timeline-entry';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { CardAction } from './card-action';
import type { DetailCardProps } from './card-props';

const STEP_NAMES: Record<string, Bilingual> = HAZARD_STEP_NAMES;

// Left out of the timeline: a step's name implies the state, and the rest are shown above.
const SHOWN_ABOVE = ['state', 'description', 'category', 'area', 'department', 'comment'];

const nameOf = (event: AuditEvent): Bilingual => STEP_NAMES[event.action] ?? phraseFor(event);

export function TimelineCard(props: DetailCardProps & { takesComments?: boolean }): ReactNode {
  const { hazard, onMove, takesComments } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  return (
    <Card
      testID="hazard-timeline"
      title={t('hazards:detail.timeline')}
      action={
        takesComments ? (
          <CardAction move="comment" label={t('hazards:move.comment.action')} onMove={onMove} />
        ) : null
      }
    >
      {foldArrivals(hazard.timeline).map((event) => (
        <TimelineEntry
          key={event.id}
          testID={`step-${event.action}`}
          color={eventColour(event)}
          title={nameOf(event)[language]}
          actor={event.actorName ?? SYSTEM_NAME[language]}
          note={event.detail.comment as string | undefined}
          time={format.dateTime(event.at)}
        >
          <EventDetails event={event} omit={event.action === 'correct' ? [] : SHOWN_ABOVE} />
        </TimelineEntry>
      ))}
    </Card>
  );
}
