import { auditApi, type AuditEvent } from '@safety/domain/audit/api';
import { phraseFor } from '@safety/domain/audit/catalogue';
import { sentenceOf } from '@safety/domain/audit/wording';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { eventColour } from './event-colour';
import { EventDetails } from './event-details';

function EventCard({ event }: { event: AuditEvent }): ReactNode {
  const language = useLanguage();
  const format = useFormat();
  const open =
    event.entity === 'hazard' ? () => router.push(`/hazards/${event.entityId}`) : undefined;
  return (
    <Card
      testID={`event-${event.entity}-${event.action}`}
      stripe={eventColour(event)}
      className="flex-row items-center py-3"
      onPress={open}
    >
      <View className="flex-1 gap-1">
        <Text variant="meta">{format.dateTime(event.at, 'yyyy-MM-dd HH:mm:ss')}</Text>
        <Text variant="strong">
          {sentenceOf(event.actorName, phraseFor(event), event.subject, language)}
        </Text>
        <EventDetails event={event} />
      </View>
      {open ? <Icon as={ChevronRight} color="muted" /> : null}
    </Card>
  );
}

export function AuditScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const events = useApiList(auditApi.search, { query: { q: q || undefined } });
  return (
    <Screen
      testID="audit-screen"
      title={t('navigation:audit')}
      scroll={false}
      toolbar={<SearchField placeholder={t('audit:search')} onSearch={setQ} />}
    >
      <QueryList
        query={events}
        keyOf={(event) => String(event.id)}
        renderItem={(event) => <EventCard event={event} />}
        empty={
          q
            ? { icon: SearchX, title: t('audit:noMatch'), message: t('audit:noMatchHint') }
            : { icon: ScrollText, title: t('audit:empty'), message: t('audit:emptyHint') }
        }
      />
    </Screen>
  );
}
