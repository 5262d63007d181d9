import { hazardApi } from '@safety/domain/hazards/api';
import type { Hazard, HazardDetail } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAtSide } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';

/** Once the person has signed the hazard on screen, the next that awaits them: major, then oldest. */
export function useNextToAccept(hazard: HazardDetail | undefined): Hazard | undefined {
  const me = useMe();
  const [offeredId, setOfferedId] = useState<string>();
  if (hazard?.moves.includes('accept') && offeredId !== hazard.id) setOfferedId(hazard.id);
  const hasSigned =
    hazard?.state === 'closed' &&
    hazard.id === offeredId &&
    hazard.rectifications.at(-1)?.verdictById === me.id;
  const { items, isFetchedAfterMount } = useApiList(hazardApi.list, {
    query: { waiting: true, state: 'awaiting_acceptance' },
    enabled: hasSigned,
    staleTime: 0,
  });
  const others = hasSigned && isFetchedAfterMount ? items.filter(({ id }) => id !== hazard.id) : [];
  return others.findLast(({ level }) => level === 'major') ?? others.at(-1);
}

export function NextToAccept({ next }: { next: Hazard }): ReactNode {
  const atSide = useAtSide();
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {next.number} {next.title}
      </Text>
      <Button
        testID="accept-next"
        icon={ArrowRight}
        label={t('hazards:move.accept.next')}
        onPress={() =>
          atSide ? router.setParams({ open: next.id }) : router.replace(`/hazards/${next.id}`)
        }
      />
    </>
  );
}
