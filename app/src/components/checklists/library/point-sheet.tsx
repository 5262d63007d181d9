import { type Result, RESULT_NAMES } from '@safety/domain/checklists/marks';
import {
  answersTo,
  compactPoint,
  type Point,
  point as pointSchema,
  POINT_KIND_NAMES,
  POINT_KINDS,
} from '@safety/domain/checklists/point';
import { HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import { categoryName } from '@safety/domain/organisations/categories';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { FormFooter } from '@/components/common/form-footer';
import { OrderButtons } from '@/components/common/order-buttons';
import { Button } from '@/components/ui/button';
import { ChoiceField, Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Picker, PickerField } from '@/components/ui/picker';
import { Sheet } from '@/components/ui/sheet';
import { SwitchField } from '@/components/ui/switch';
import { TextField } from '@/components/ui/text-field';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm, type ZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

const NEW_OPTION = { label: '', fails: false };

interface FormProps {
  form: ZodForm<z.input<typeof pointSchema>, Point>;
}

function OptionFields({ form: { control, formState } }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'options' });
  const error = formState.errors.options;
  return (
    <Field label={t('checklists:field.options')} error={error?.message ?? error?.root?.message}>
      {fields.map(({ id }, at) => {
        const point = t('checklists:field.option', { number: at + 1 });
        const up = {
          label: t('checklists:editor.moveUp', { point }),
          onPress: () => swap(at, at - 1),
        };
        const drop = { label: t('checklists:editor.remove', { point }), onPress: () => remove(at) };
        return (
          <View key={id} className="rounded-lg border border-hairline px-3 pt-3">
            <TextField control={control} name={`options.${at}.label`} label={point} />
            <View className="flex-row items-center gap-3">
              <SwitchField
                control={control}
                name={`options.${at}.fails`}
                className="flex-1"
                label={t('checklists:field.fails')}
              />
              <OrderButtons up={at > 0 ? up : null} remove={drop} />
            </View>
          </View>
        );
      })}
      <Button
        testID="add-option"
        variant="ghost"
        icon={Plus}
        label={t('checklists:editor.addOption')}
        onPress={() => append(NEW_OPTION)}
      />
    </Field>
  );
}

function KindFields({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, getValues } = form;
  const kind = useWatch({ control, name: 'kind' });
  // Fields that are out of sight must not hold up the form.
  useEffect(() => {
    if (kind !== 'choice') setValue('options', []);
    else if (!getValues('options')?.length) setValue('options', [NEW_OPTION, NEW_OPTION]);
    if (kind !== 'number') for (const name of ['min', 'max'] as const) setValue(name, null);
  }, [kind, setValue, getValues]);

  if (kind === 'choice') return <OptionFields form={form} />;
  if (kind === 'date') {
    return <SwitchField control={control} name="expires" label={t('checklists:field.expires')} />;
  }
  if (kind !== 'number') return null;
  return (
    <View className="flex-row gap-3">
      {(['min', 'max'] as const).map((name) => (
        <TextField
          key={name}
          {...{ control, name }}
          kind="decimal"
          // A limit can be negative, and a phone's decimal keypad has no minus.
          inputMode={undefined}
          keyboardType="numbers-and-punctuation"
          className="flex-1"
          label={t(`checklists:field.${name}`)}
        />
      ))}
      <TextField
        control={control}
        name="unit"
        className="flex-1"
        label={t('checklists:field.unit')}
      />
    </View>
  );
}

function ConditionField({ form, earlier }: FormProps & { earlier: Point[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control: form.control, name: 'showIf' });
  const asked = earlier.find(({ id }) => id === field.value?.pointId);
  if (earlier.length === 0 && !field.value) return null;
  const label = t('checklists:field.showIf');
  const answers = asked ? answersTo(asked) : [];
  const nameOf = (answer: string): string =>
    asked?.kind === 'choice' ? answer : RESULT_NAMES[answer as Result][language];
  return (
    <Field label={label} error={fieldState.invalid ? t('checklists:field.pickAnswer') : undefined}>
      <Picker
        testID="field-show-if"
        label={label}
        noneLabel={t('checklists:field.always')}
        placeholder={t('checklists:field.always')}
        options={earlier.map(({ id, text }, at) => ({ value: id, label: `${at + 1}. ${text}` }))}
        value={asked?.id ?? null}
        onChange={(pointId) => field.onChange(pointId ? { pointId, answers: [] } : null)}
      />
      {asked ? (
        <Choices
          multiple
          inline
          testID="show-if"
          label={asked.text}
          options={answers.map((value) => ({ value, label: nameOf(value) }))}
          value={field.value?.answers.filter((answer) => answers.includes(answer))}
          onChange={(chosen) => field.onChange({ pointId: asked.id, answers: chosen })}
        />
      ) : null}
    </Field>
  );
}

interface PointSheetProps {
  point: Point;
  /** The checklist's, which a new point is not yet among. */
  points: Point[];
  onSave: (point: Point) => void;
  onClose: () => void;
}

export function PointSheet({ point, points, onSave, onClose }: PointSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useStructure().data?.categories ?? [];
  const blank = { section: '', standard: '', basis: '', unit: '', min: null, max: null };
  const unset = { options: [], showIf: null, category: null, level: null };
  const flags = { expires: false, photoRequired: false, allowNotApplicable: false };
  const form = useZodForm(pointSchema, {
    defaultValues: { ...blank, ...unset, ...flags, ...point },
  });
  const { control } = form;
  const at = points.findIndex(({ id }) => id === point.id);
  const submit = form.submit((saved) => onSave(compactPoint(saved)));
  return (
    <Sheet
      open
      testID="point-sheet"
      title={t(at < 0 ? 'checklists:editor.addPoint' : 'checklists:editor.editPoint')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<FormFooter submitLabel={t('common:done')} onSubmit={submit} />}
    >
      <TextField control={control} name="text" label={t('checklists:field.text')} />
      <ChoiceField
        inline
        control={control}
        name="kind"
        label={t('checklists:field.kind')}
        options={POINT_KINDS.map((value) => ({ value, label: POINT_KIND_NAMES[value][language] }))}
      />
      <KindFields form={form} />
      {(['section', 'standard', 'basis'] as const).map((name) => (
        <TextField
          key={name}
          optional
          {...{ control, name }}
          multiline={name === 'standard'}
          label={t(`checklists:field.${name}`)}
        />
      ))}
      <View>
        {(['photoRequired', 'allowNotApplicable'] as const).map((name) => (
          <SwitchField key={name} {...{ control, name }} label={t(`checklists:field.${name}`)} />
        ))}
      </View>
      <ConditionField form={form} earlier={at < 0 ? points : points.slice(0, at)} />
      <PickerField
        optional
        control={control}
        name="category"
        label={t('checklists:field.category')}
        noneLabel={t('checklists:field.unset')}
        options={categories.map((value) => ({ value, label: categoryName(value)[language] }))}
      />
      <PickerField
        optional
        control={control}
        name="level"
        label={t('checklists:field.level')}
        noneLabel={t('checklists:field.unset')}
        options={HAZARD_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value][language] }))}
      />
    </Sheet>
  );
}
