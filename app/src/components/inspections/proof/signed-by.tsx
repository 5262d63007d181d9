import type { Evidence } from '@safety/domain/evidence/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Text } from '@/components/ui/text';

interface SignedByProps {
  name: string;
  /** In what capacity, and when. */
  detail: string;
  note?: string;
  signature: Evidence | null | undefined;
}

/** A row of a `Section`. */
export function SignedBy({ name, detail, note, signature }: SignedByProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text>{name}</Text>
        <Text variant="meta">{detail}</Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </View>
      {signature ? (
        <EvidenceImage
          testID="signature"
          source={signature}
          size="full"
          label={t('proof:signatureOf', { name })}
          className="h-14 w-28 rounded-lg border border-hairline bg-paper"
        />
      ) : null}
    </View>
  );
}
