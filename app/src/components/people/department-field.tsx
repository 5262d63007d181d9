import { inTreeOrder, pathAbove } from '@safety/domain/organisations/department-tree';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { BoundProps } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker';
import { type Places, useStructure } from '@/hooks/use-structure';

interface DepartmentFieldProps<Values extends FieldValues, Output> extends BoundProps<
  Values,
  Output
> {
  /** Adds a first choice with this label, which gives null. */
  noneLabel?: string;
  /** Another organisation's, in place of the person's own. */
  places?: Places;
  /** Leaves out this department and all beneath it. */
  outside?: string;
}

export function DepartmentField<Values extends FieldValues, Output>({
  outside,
  places,
  ...field
}: DepartmentFieldProps<Values, Output>): ReactNode {
  const chosen: unknown = useWatch({ control: field.control, name: field.name });
  const structure = useStructure().data;
  const options = inTreeOrder((places ?? structure)?.departments ?? [])
    .filter(({ id, archived }) => !archived || id === chosen)
    .filter((department) => [department, ...department.above].every(({ id }) => id !== outside))
    .map((one) => ({ value: one.id, label: one.name, detail: pathAbove(one) }));
  return <PickerField {...field} options={options} />;
}
