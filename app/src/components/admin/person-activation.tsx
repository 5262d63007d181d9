import { agencyApi } from '@safety/domain/organisations/agency-api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import type { Person } from '@safety/domain/organisations/people-api';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { FormSheet } from '@/components/common/form-sheet';
import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { HandoverSheet, type PersonSheetProps } from './handover-sheet';
import { LastDayField } from './last-day-field';

function LastDaySheet({ person, ...sheet }: PersonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation(agencyApi.setLastDay);
  const form = useEditForm(agencyApi.setLastDay.body, {
    banner: true,
    values: { lastDay: person.lastDay ?? '' },
    version: person.version,
  });
  return (
    <FormSheet
      {...sheet}
      testID="last-day-sheet"
      done={t('common:saved')}
      form={form}
      save={(body) => mutateAsync({ params: { id: person.id }, body: form.versioned(body) })}
    >
      <LastDayField control={form.control} name="lastDay" />
    </FormSheet>
  );
}

/** Ends a person's access, or gives it back. */
export function PersonActivation({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'lastDay' | 'handover' | null>(null);
  const reactivation = useApiMutation(handoverApi.reactivate);
  const { id, name, agencyName } = person;
  const gone = person.status === 'deactivated';
  const changeDay = t(gone ? 'admin:agency.renew' : 'admin:agency.change');
  const endAccess = t(agencyName ? 'admin:agency.revoke' : 'admin:leaving.deactivate');
  const sheet = { person, onClose: () => setOpen(null) };

  function reactivate(): void {
    if (reactivation.isPending) return;
    reactivation.mutate(
      { params: { id } },
      {
        onSuccess: () => toast.success(t('admin:leaving.back', { name })),
        onError: (error) => toast.error(messageOf(error)),
      },
    );
  }

  return (
    <>
      <Section>
        {agencyName ? (
          <Row
            testID="change-last-day"
            icon={CalendarClock}
            label={changeDay}
            onPress={() => setOpen('lastDay')}
          />
        ) : null}
        {gone && !agencyName ? (
          <Row
            testID="reactivate"
            icon={UserCheck}
            label={t('admin:leaving.reactivate')}
            onPress={reactivate}
          />
        ) : null}
        {gone ? null : (
          <Row
            danger
            testID="deactivate"
            icon={UserX}
            label={endAccess}
            onPress={() => setOpen('handover')}
          />
        )}
      </Section>
      {open === 'lastDay' ? <LastDaySheet {...sheet} title={changeDay} /> : null}
      {open === 'handover' ? <HandoverSheet {...sheet} title={endAccess} /> : null}
    </>
  );
}
