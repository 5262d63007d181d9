import type { ImportResult } from '@safety/domain/imports/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Text } from '@/components/ui/text';

const ROWS_AT_A_TIME = 20;
const SIDE_EFFECTS = ['newDepartments', 'newJobTypes', 'ignoredColumns'] as const;

interface RowsProps {
  title: string;
  rows: { row: number; title?: string; detail: string }[];
  note?: string;
  testID: string;
}

function Rows({ title, rows, note, testID }: RowsProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <Card title={title} testID={testID} className="gap-3">
      {rows.slice(0, shown).map((each, at) => (
        <View key={at} className="gap-0.5">
          <Text variant="label">
            {[t('imports:row', { row: each.row }), each.title].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="secondary">{each.detail}</Text>
        </View>
      ))}
      {shown < rows.length ? (
        <Button
          variant="ghost"
          label={t('imports:more')}
          onPress={() => setShown(shown + 5 * ROWS_AT_A_TIME)}
        />
      ) : null}
      {note ? <Text variant="meta">{note}</Text> : null}
    </Card>
  );
}

/** Why rows are skipped and, until it is done, what the import will add. */
export function ImportReport({ result, done }: { result: ImportResult; done: boolean }): ReactNode {
  const { t } = useTranslation();
  const { imported, skipped, preview } = result;
  const effects = done ? [] : SIDE_EFFECTS.filter((effect) => result[effect].length > 0);
  return (
    <>
      <Rows
        testID="import-skipped"
        title={t('imports:skipped', { total: skipped.length })}
        rows={skipped.map(({ row, reason }) => ({ row, detail: reason }))}
      />
      {effects.length > 0 ? (
        <Card testID="import-effects" className="gap-3">
          {effects.map((effect) => (
            <LabelledValue
              key={effect}
              label={t(`imports:${effect}`)}
              value={result[effect].join(', ')}
            />
          ))}
        </Card>
      ) : null}
      <Rows
        testID="import-preview"
        title={t('imports:toAdd', { total: imported })}
        rows={done ? [] : preview}
        note={imported > preview.length ? t('imports:first', { most: preview.length }) : undefined}
      />
    </>
  );
}
