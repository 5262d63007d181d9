import { isLoopback } from '@safety/domain/common/address';
import { labelApi } from '@safety/domain/inspections/api';
import { labelLink } from '@safety/domain/inspections/labels';
import { withinDepartment } from '@safety/domain/organisations/department-tree';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { saveFile } from '@/api/save-file';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { useStructure } from '@/hooks/use-structure';
import { useSession } from '@/stores/session';

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useSession((session) => session.server);
  const structure = useStructure();
  const [query, setQuery] = useState<{ departmentId?: string; areaId?: string }>({});
  const { areas = [], departments = [] } = structure.data ?? {};
  const tree = { departments: new Map(departments.map((one) => [one.id, one])) };
  const areasIn = (departmentId?: string): typeof areas =>
    areas.filter(withinDepartment(tree, departmentId)).filter(({ archived }) => !archived);
  const offered = areasIn(query.departmentId);
  const chosen = offered.filter(({ id }) => id === (query.areaId ?? id));
  const [sample] = chosen;
  const sheet = useMutation({
    async mutationFn() {
      const name = `${t('inspections:labels.title')}.pdf`;
      await saveFile(labelApi.sheet, { name, query });
    },
  });

  const picker = (name: keyof typeof query, from: { id: string; name: string }[]): ReactNode => (
    <Field label={t(`inspections:field.${name}`)}>
      <Picker
        testID={name === 'areaId' ? 'labels-area' : 'labels-department'}
        label={t(`inspections:field.${name}`)}
        noneLabel={t('common:all')}
        options={from.map((item) => ({ value: item.id, label: item.name }))}
        value={query[name]}
        onChange={(id) => setQuery({ ...query, areaId: undefined, [name]: id ?? undefined })}
      />
    </Field>
  );
  const footer = (
    <>
      {sheet.error ? <Banner tone="error" message={messageOf(sheet.error)} /> : null}
      <Button
        testID="print-labels"
        icon={Printer}
        label={t('inspections:labels.print', { number: chosen.length })}
        loading={sheet.isPending}
        onPress={() => sheet.mutate()}
      />
    </>
  );
  const inUse = departments.filter(({ id }) => areasIn(id).length > 0);

  return (
    <Screen title={t('inspections:labels.title')} width="form" footer={sample ? footer : null}>
      <QueryView query={structure}>
        {() =>
          sample ? (
            <>
              <Text variant="secondary">{t('inspections:labels.purpose')}</Text>
              {isLoopback(server) ? (
                <Banner tone="warning" message={t('inspections:labels.loopback')} />
              ) : null}
              <Card>
                {picker('departmentId', inUse)}
                {picker('areaId', offered)}
              </Card>
              <Card className="items-center gap-2">
                <Text variant="title" className="text-center">
                  {sample.name}
                </Text>
                <QrCode
                  value={labelLink(isLoopback(server) ? null : server, {
                    kind: 'area',
                    id: sample.id,
                  })}
                  label={sample.name}
                />
                <Text variant="meta">{t('inspections:labels.paper')}</Text>
              </Card>
            </>
          ) : (
            <EmptyState
              icon={QrCodeIcon}
              title={t('inspections:labels.empty')}
              message={t('inspections:labels.emptyHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
