import type { ChecklistFields, checklistFields } from '@safety/domain/checklists/api';
import { describePoint, MAX_POINTS, type Point } from '@safety/domain/checklists/point';
import {
  CHECKLIST_STARTERS,
  starterChecklist,
  type StarterName,
} from '@safety/domain/checklists/starters';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { OrderButtons } from '@/components/common/order-buttons';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Section } from '@/components/ui/section';
import { Tappable } from '@/components/ui/tappable';
import { TextField } from '@/components/ui/text-field';
import { useStructure } from '@/hooks/use-structure';
import type { ZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { PointHeading } from '../point-heading';
import { movedUp, newPointId, withoutPoint, withPasted, withPoint } from './edits';
import { PasteSheet } from './paste-sheet';
import { PointSheet } from './point-sheet';

type Edit = (change: (points: Point[]) => Point[]) => void;

interface PointRowProps {
  point: Point;
  at: number;
  onOpen: (point: Point) => void;
  edit: Edit;
}

const PointRow = memo(function PointRow({ point, at, onOpen, edit }: PointRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, text } = point;
  const traits = factLine(
    describePoint(point, language),
    point.photoRequired ? t('checklists:field.photoRequired') : null,
    point.showIf ? t('checklists:editor.conditional') : null,
  );
  const up = {
    testID: `move-up-${at}`,
    label: t('checklists:editor.moveUp', { point: text }),
    onPress: () => edit((points) => movedUp(points, at)),
  };
  const remove = {
    testID: `remove-${at}`,
    label: t('checklists:editor.remove', { point: text }),
    onPress: () => edit((points) => withoutPoint(points, id)),
  };
  return (
    <View className="flex-row items-center pr-4">
      <Tappable
        testID={`edit-point-${at}`}
        className="min-h-14 flex-1 justify-center py-3 pl-4"
        onPress={() => onOpen(point)}
      >
        <PointHeading number={at + 1} text={text} notes={[traits]} />
      </Tappable>
      <OrderButtons up={at > 0 ? up : null} remove={remove} />
    </View>
  );
});

function Starters({ onChoose }: { onChoose: (starter: ChecklistFields) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useStructure().data?.categories;
  function choose(name: StarterName): void {
    const { title, points } = starterChecklist(name, language);
    // The organisation may have removed a built-in category.
    const known = (point: Point): Point =>
      categories?.includes(point.category ?? '') ? point : { ...point, category: undefined };
    onChoose({ title, points: points.map(known) });
  }
  return (
    <Section title={t('checklists:editor.starters')} note={t('checklists:editor.startersHint')}>
      {(Object.keys(CHECKLIST_STARTERS) as StarterName[]).map((name) => (
        <Row
          key={name}
          testID={`starter-${name}`}
          label={CHECKLIST_STARTERS[name].title[language]}
          onPress={() => choose(name)}
        />
      ))}
    </Section>
  );
}

export function ChecklistEditor({
  form,
}: {
  form: ZodForm<z.input<typeof checklistFields>, ChecklistFields>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, getValues } = form;
  const points = useWatch({ control, name: 'points' }) as Point[];
  const [opened, setOpened] = useState<Point | 'paste' | null>(null);
  const { errors, isSubmitted } = form.formState;
  const edit = useCallback<Edit>(
    (change) => {
      const options = { shouldDirty: true, shouldValidate: isSubmitted };
      setValue('points', change(getValues('points') as Point[]), options);
    },
    [setValue, getValues, isSubmitted],
  );

  function add({ title, points: more }: { title: string | null; points: Point[] }): void {
    edit((all) => withPasted(all, more));
    if (title && !getValues('title')) setValue('title', title, { shouldValidate: true });
    setOpened(null);
  }

  const starts = points.flatMap(({ section }, at) =>
    at === 0 || section !== points[at - 1]?.section ? at : [],
  );
  const error = errors.points?.message ?? errors.points?.root?.message;
  const full = points.length >= MAX_POINTS;
  const section = points.at(-1)?.section;
  return (
    <>
      <Card>
        <TextField control={control} name="title" label={t('inspections:field.title')} />
      </Card>
      {error ? <Banner testID="points-error" tone="error" message={error} /> : null}
      {starts.map((start, nth) => (
        <Section key={nth} title={points[start]?.section ?? t('inspections:field.checkPoints')}>
          {points.slice(start, starts[nth + 1]).map((point, offset) => (
            <PointRow key={point.id} {...{ point, edit }} at={start + offset} onOpen={setOpened} />
          ))}
        </Section>
      ))}
      <View className="flex-row flex-wrap gap-3">
        <Button
          testID="add-point"
          variant="outline"
          icon={Plus}
          needs={150}
          disabled={full}
          label={t('checklists:editor.addPoint')}
          onPress={() => setOpened({ id: newPointId(), text: '', kind: 'verdict', section })}
        />
        <Button
          testID="paste-points"
          variant="outline"
          icon={ClipboardPaste}
          needs={150}
          disabled={full}
          label={t('checklists:paste.title')}
          onPress={() => setOpened('paste')}
        />
      </View>
      {points.length === 0 ? <Starters onChoose={add} /> : null}
      {opened === 'paste' ? (
        <PasteSheet room={MAX_POINTS - points.length} onAdd={add} onClose={() => setOpened(null)} />
      ) : null}
      {opened && opened !== 'paste' ? (
        <PointSheet
          point={opened}
          points={points}
          onClose={() => setOpened(null)}
          onSave={(point) => {
            edit((all) => withPoint(all, point));
            setOpened(null);
          }}
        />
      ) : null}
    </>
  );
}
