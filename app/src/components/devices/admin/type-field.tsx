import { READING_TYPES, typeName, typeNamed } from '@safety/domain/devices/model';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Field, fieldTestID } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';

import type { DeviceControl } from './device-form';

// Stored types are in lower case, so none can be this.
const OTHER = 'OTHER';

interface TypeFieldProps {
  control: DeviceControl;
  name: `thresholds.${number}.type`;
  /** What the device has sent. Left out while it is being registered. */
  sent?: string[];
}

/** The types that the device has sent, then the known ones, then any other by its name. */
export function TypeField({ control, name, sent }: TypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const types = [...new Set([...(sent ?? []), ...READING_TYPES])];
  const [isOther, setOther] = useState(field.value ? !types.includes(field.value) : false);
  const options = types.map((type) => ({
    value: type,
    label: typeName(type)[language],
    detail: sent?.includes(type) ? t('devices:threshold.typeSent', { type }) : type,
  }));
  const type = typeNamed((field.value ?? '').trim());
  const label = t('devices:threshold.type');

  function pick(value: string | null): void {
    setOther(value === OTHER);
    field.onChange(value === OTHER ? '' : value);
  }

  return (
    <>
      <Field
        label={label}
        hint={type && !sent ? t('devices:threshold.mustSend', { type }) : undefined}
        error={isOther ? undefined : fieldState.error?.message}
      >
        <Picker
          testID={fieldTestID({ name })}
          label={label}
          options={[...options, { value: OTHER, label: t('devices:threshold.otherType') }]}
          value={isOther ? OTHER : field.value}
          invalid={!isOther && fieldState.invalid}
          onChange={pick}
        />
      </Field>
      {isOther ? (
        <TextField
          testID="other-type"
          control={control}
          name={name}
          autoCapitalize="none"
          autoCorrect={false}
          label={t('devices:threshold.typeName')}
          hint={t('devices:threshold.typeHint')}
        />
      ) : null}
      {type && sent && !sent.includes(type) ? (
        <Banner tone="warning" message={t('devices:threshold.unmatched', { type })} />
      ) : null}
    </>
  );
}
