import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { BoundProps } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker';

import { useRoster } from './use-roster';

export function CrewField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output>,
): ReactNode {
  const options = (useRoster().data?.crews ?? [])
    .filter(({ archived }) => !archived)
    .map(({ id, name, departmentName }) => ({ value: id, label: name, detail: departmentName }));
  return <PickerField {...props} options={options} />;
}
