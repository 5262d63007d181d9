import { checklistApi, type PastedPoints } from '@safety/domain/checklists/api';
import { describePoint } from '@safety/domain/checklists/point';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { call } from '@/api/client';
import { messageOf } from '@/api/errors';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { useLanguage } from '@/lib/i18n';

import { PointHeading } from '../point-heading';

interface PasteSheetProps {
  /** How many more points the checklist can take. */
  room: number;
  onAdd: (pasted: PastedPoints) => void;
  onClose: () => void;
}

/** Lines, or cells copied from a spreadsheet, shown as they were understood before they are added. */
export function PasteSheet({ room, onAdd, onClose }: PasteSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const read = useMutation({ mutationFn: () => call(checklistApi.readPasted, { body: { text } }) });
  const { points = [], skipped = [] } = read.data ?? {};
  const footer = read.data ? (
    <Button
      testID="paste-add"
      disabled={points.length === 0 || points.length > room}
      label={t('checklists:paste.add', { number: points.length })}
      onPress={() => onAdd(read.data)}
    />
  ) : (
    <Button
      testID="paste-preview"
      disabled={!text.trim()}
      loading={read.isPending}
      label={t('checklists:paste.preview')}
      onPress={() => read.mutate()}
    />
  );
  const label = t('checklists:paste.label');
  const tooMany = points.length > room ? t('checklists:paste.tooMany', { room }) : undefined;
  return (
    <Sheet open title={t('checklists:paste.title')} dirty={text !== ''} {...{ footer, onClose }}>
      <Field
        label={label}
        hint={t('checklists:paste.hint')}
        error={read.error ? messageOf(read.error) : tooMany}
      >
        <Input
          multiline
          testID="paste-text"
          aria-label={label}
          style={{ height: read.data ? 96 : 200 }}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            read.reset();
          }}
        />
      </Field>
      {skipped.length > 0 ? (
        <Banner
          tone="warning"
          title={t('imports:skipped', { total: skipped.length })}
          message={skipped
            .map(({ row, reason }) => factLine(t('imports:row', { row }), reason))
            .join('\n')}
        />
      ) : null}
      {points.slice(0, room).map((point, at) => (
        <PointHeading
          key={point.id}
          number={at + 1}
          text={point.text}
          notes={[
            factLine(point.section, describePoint(point, language), point.basis),
            point.standard,
          ]}
        />
      ))}
    </Sheet>
  );
}
