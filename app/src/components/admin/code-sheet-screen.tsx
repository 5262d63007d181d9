import { isLoopback } from '@safety/domain/common/address';
import { peopleApi } from '@safety/domain/organisations/people-api';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { saveFile } from '@/api/save-file';
import { Screen } from '@/components/common/screen';
import { DepartmentField } from '@/components/people/department-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { useSession } from '@/stores/session';

export function CodeSheetScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useSession((session) => session.server);
  const { data: made, isPending, mutateAsync } = useApiMutation(peopleApi.codeSheet);
  const form = useZodForm(peopleApi.codeSheet.body, {
    banner: true,
    defaultValues: { departmentId: null },
  });
  const title = t('admin:sheet.title');
  const label = t('admin:sheet.print');

  function save({ key }: { key: string }): void {
    saveFile(peopleApi.codeSheetFile, { name: `${title}.pdf`, params: { key } }).catch(
      (error: unknown) => toast.error(messageOf(error)),
    );
  }

  const print = form.submit(async (body) => {
    const question = { title: t('admin:sheet.question'), message: t('admin:sheet.warning') };
    if (await confirm({ ...question, confirmLabel: label })) save(await mutateAsync({ body }));
  });

  return (
    <Screen
      title={title}
      width="form"
      footer={
        <Button
          testID="print-codes"
          icon={Printer}
          {...{ label }}
          loading={isPending}
          onPress={print}
        />
      }
    >
      <Text variant="secondary">{t('admin:sheet.intro')}</Text>
      {isLoopback(server) ? <Banner tone="warning" message={t('admin:code.localOnly')} /> : null}
      <Card>
        <DepartmentField
          control={form.control}
          name="departmentId"
          label={t('admin:people.department')}
          noneLabel={t('common:all')}
        />
      </Card>
      {form.failure ? <Banner tone="error" message={form.failure} /> : null}
      {made ? (
        <Banner
          tone="success"
          message={t('admin:sheet.made', { number: made.count })}
          action={{ label: t('admin:sheet.again'), onPress: () => save(made) }}
        />
      ) : null}
    </Screen>
  );
}
