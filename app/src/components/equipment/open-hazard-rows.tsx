import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import type { OpenHazard } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { Row, Section } from '@/components/ui/section';
import { useLanguage } from '@/lib/i18n';

export function OpenHazardRows({ hazards }: { hazards: OpenHazard[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (hazards.length === 0) return null;
  return (
    <Section testID="item-hazards" title={t('equipment:openHazards')}>
      {hazards.map(({ id, number, title, level, state, canOpen }) => (
        <Row
          key={id}
          icon={TriangleAlert}
          label={title}
          detail={factLine(number, LEVEL_NAMES[level][language], STATE_NAMES[state][language])}
          onPress={canOpen ? () => router.push(`/hazards/${id}`) : undefined}
        />
      ))}
    </Section>
  );
}
