import { MAX_TYPES, SEVERITIES, SEVERITY_NAMES } from '@safety/domain/devices/model';
import type { Threshold } from '@safety/domain/devices/thresholds';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';

import type { DeviceControl } from './device-form';
import { TypeField } from './type-field';

// A cold store's limits are below zero, and the iPhone's decimal pad has no minus sign.
const SIGNED = {
  kind: 'decimal',
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
} as const;
const BLANK = { direction: 'above', forSeconds: 0, severity: 'critical' } as Threshold;

interface ThresholdFieldsProps {
  control: DeviceControl;
  /** The types that the device has sent. Left out while it is being registered. */
  sent?: string[];
}

export function ThresholdFields({ control, sent }: ThresholdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fields, append, remove } = useFieldArray({ control, name: 'thresholds' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={t('devices:threshold.title', { number: index + 1 })}
          action={
            <IconButton
              icon={Trash}
              size={20}
              color="error"
              className="-m-3"
              label={t('devices:threshold.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        >
          <TypeField control={control} name={`thresholds.${index}.type`} sent={sent} />
          <ChoiceField
            inline
            control={control}
            name={`thresholds.${index}.direction`}
            label={t('devices:threshold.direction')}
            options={(['above', 'below'] as const).map((value) => ({
              value,
              label: t(`devices:threshold.${value}`),
            }))}
          />
          <View className="flex-row gap-3">
            {(['raiseAt', 'clearAt'] as const).map((limit) => (
              <TextField
                {...SIGNED}
                key={limit}
                control={control}
                name={`thresholds.${index}.${limit}`}
                className="flex-1"
                label={t(`devices:threshold.${limit}`)}
              />
            ))}
          </View>
          <TextField
            control={control}
            name={`thresholds.${index}.forSeconds`}
            kind="integer"
            unit={t('devices:threshold.seconds')}
            label={t('devices:threshold.duration')}
            hint={t('devices:threshold.durationHint')}
          />
          <ChoiceField
            inline
            control={control}
            name={`thresholds.${index}.severity`}
            label={t('devices:threshold.severity')}
            options={SEVERITIES.map((value) => ({ value, label: SEVERITY_NAMES[value][language] }))}
          />
        </Card>
      ))}
      <Button
        testID="add-threshold"
        variant="outline"
        icon={Plus}
        label={t('devices:threshold.add')}
        disabled={fields.length >= MAX_TYPES}
        onPress={() => append({ ...BLANK, type: sent?.[0] ?? '' }, { shouldFocus: false })}
      />
      <Text variant="meta" className="px-1">
        {t('devices:threshold.explanation')}
      </Text>
      {fields.length > 0 ? (
        <Card>
          <TextField
            control={control}
            name="staleAfterMinutes"
            kind="integer"
            unit={t('devices:threshold.minutes')}
            label={t('devices:threshold.staleAfter')}
            hint={t('devices:threshold.staleAfterHint')}
          />
        </Card>
      ) : null}
    </>
  );
}
