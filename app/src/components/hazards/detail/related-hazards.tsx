import { STATE_NAMES } from '@safety/domain/hazards/model';
import type { HazardDetail, RelatedHazards as Related } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { Row, Section } from '@/components/ui/section';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

function LinkRow({ link }: { link: Related['repeats'][number] }): ReactNode {
  const language = useLanguage();
  return (
    <Row
      label={link.title}
      detail={factLine(link.number, STATE_NAMES[link.state][language])}
      onPress={() => router.push(`/hazards/${link.id}`)}
    />
  );
}

function AddFindingRow({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  const { source, finder, documentNumber, orderedDeadline } = hazard;
  const foundOn = useFormat().dateTime(hazard.foundAt, 'yyyy-MM-dd');
  const params = { source, finder, foundOn, documentNumber, orderedDeadline };
  return (
    <Row
      testID="add-finding"
      icon={Plus}
      label={t('hazards:outside.addAnother')}
      onPress={() => router.push({ pathname: '/report', params })}
    />
  );
}

export function RelatedHazards({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  const mayAdd = useCan('scope.all') && Boolean(hazard.documentNumber);
  if (!hazard.related) return null;
  const { recurrenceOf, recurrence, repeats, sameDocument } = hazard.related;
  const groups = [
    ['recurrenceOf', recurrenceOf ? [recurrenceOf] : []],
    ['recurrence', recurrence ? [recurrence] : []],
    ['sameDocument', sameDocument],
    ['repeats', repeats],
  ] as const;
  return groups.map(([name, links]) => {
    const adds = mayAdd && name === 'sameDocument';
    return links.length > 0 || adds ? (
      <Section key={name} testID={`related-${name}`} title={t(`hazards:related.${name}`)}>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
        {adds ? <AddFindingRow hazard={hazard} /> : null}
      </Section>
    ) : null;
  });
}
