import { ROLE_NAMES } from '@safety/domain/accounts/roles';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useMe, useMembership } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

/** Who is signed in, and where: worth a glance on a shared phone. */
export function MemberCard({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, roles, orgName } = useMembership();
  const canSwitch = useMe().memberships.length > 1;

  function switchOrganisation(): void {
    onLeave?.();
    router.push('/organisations');
  }

  return (
    <View testID="member-card" className="rounded-xl bg-inset">
      <View className="flex-row items-center gap-3 p-3">
        <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-primary">
          <Text variant="strong" allowFontScaling={false} className="text-[16px] text-on-solid">
            {[...name][0]}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta">{roles.map((role) => ROLE_NAMES[role][language]).join(' · ')}</Text>
        </View>
      </View>
      <Text variant="secondary" numberOfLines={3} className="px-3 pb-3">
        {orgName}
      </Text>
      {canSwitch ? (
        <Tappable
          testID="switch-organisation"
          onPress={switchOrganisation}
          className="min-h-12 flex-row items-center gap-2 border-t border-hairline px-3"
        >
          <Icon as={ArrowLeftRight} size={16} color="selection" />
          <Text variant="label" className="flex-1 text-selection">
            {t('navigation:switchOrganisation')}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}
