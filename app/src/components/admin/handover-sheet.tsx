import {
  handoverApi,
  HOLDING_KINDS,
  needsSuccessor,
} from '@safety/domain/organisations/handover-api';
import type { Person } from '@safety/domain/organisations/people-api';
import { stillTheOperator } from '@safety/domain/organisations/people-refusals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { FormSheet } from '@/components/common/form-sheet';
import { QueryView } from '@/components/common/query-view';
import { PersonField } from '@/components/people/person-field';
import { Banner } from '@/components/ui/banner';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

export interface PersonSheetProps {
  person: Person;
  title: string;
  onClose: () => void;
}

export function HandoverSheet({ person, ...sheet }: PersonSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name } = person;
  const { orgType } = useMembership();
  const params = { id: person.id };
  const holdings = useApi(handoverApi.holdings, { params, staleTime: 0 });
  const { mutateAsync } = useApiMutation(handoverApi.deactivate);
  const form = useZodForm(handoverApi.deactivate.body, {
    banner: true,
    defaultValues: { successorId: null },
  });
  return (
    <FormSheet
      {...sheet}
      testID="handover-sheet"
      variant="danger"
      done={t('admin:leaving.done', { name })}
      form={form}
      save={(body) => mutateAsync({ params, body })}
    >
      <Text>{t('admin:leaving.effect', { name })}</Text>
      {orgType === 'agency' ? <Text>{t('admin:leaving.clients')}</Text> : null}
      <QueryView query={holdings}>
        {(held) =>
          held.operator ? (
            <Banner tone="warning" message={messageOf(stillTheOperator(name))} />
          ) : needsSuccessor(held) || held.cells > 0 ? (
            <>
              <Section testID="holdings" title={t('admin:leaving.holds')}>
                {HOLDING_KINDS.filter((kind) => held[kind] > 0).map((kind) => (
                  <Row
                    key={kind}
                    label={t(`admin:leaving.kinds.${kind}`)}
                    value={`${held[kind]}`}
                  />
                ))}
                {held.other?.map(({ label, count }) => (
                  <Row key={label.en} label={label[language]} value={`${count}`} />
                ))}
              </Section>
              <PersonField
                control={form.control}
                name="successorId"
                optional={!needsSuccessor(held)}
                hint={held.cells > 0 ? t('admin:leaving.cellsHint') : undefined}
                label={t('admin:leaving.successor')}
                offer={({ id, assignable }) => assignable && id !== person.id}
              />
            </>
          ) : (
            <Text variant="secondary">{t('admin:leaving.nothing')}</Text>
          )
        }
      </QueryView>
    </FormSheet>
  );
}
