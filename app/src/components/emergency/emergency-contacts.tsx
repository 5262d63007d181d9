import { dialled, type EmergencyContact } from '@safety/domain/emergency/api';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';

interface EmergencyContactsProps {
  contacts: readonly EmergencyContact[];
  title?: string;
}

/** A tap calls. Draws nothing when there are none. */
export function EmergencyContacts({ contacts, title }: EmergencyContactsProps): ReactNode {
  const { t } = useTranslation();

  function dial(phone: string): void {
    Linking.openURL(`tel:${dialled(phone)}`).catch(() =>
      toast.error(t('emergency:cannotCall', { phone })),
    );
  }

  return contacts.length > 0 ? (
    <Section title={title ?? t('emergency:contacts')}>
      {contacts.map(({ name, phone }, index) => (
        <Row
          key={index}
          testID="emergency-contact"
          icon={Phone}
          label={name}
          detail={phone}
          onPress={() => dial(phone)}
        />
      ))}
    </Section>
  ) : null;
}
