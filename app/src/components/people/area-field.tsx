import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { BoundProps } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker';
import { useMembership } from '@/hooks/use-membership';
import { type Places, useStructure } from '@/hooks/use-structure';

interface AreaFieldProps<Values extends FieldValues, Output> extends BoundProps<Values, Output> {
  /** Adds a first choice with this label, which gives null. */
  noneLabel?: string;
  /** Another organisation's, in place of the person's own. */
  places?: Places;
  placeholder?: string;
}

/** The areas of the person's own department come first. */
export function AreaField<Values extends FieldValues, Output>({
  places,
  ...field
}: AreaFieldProps<Values, Output>): ReactNode {
  const chosen: unknown = useWatch({ control: field.control, name: field.name });
  const own = useMembership().departmentId;
  const structure = useStructure().data;
  const { areas = [], departments = [] } = places ?? structure ?? {};
  const departmentNames = new Map(departments.map(({ id, name }) => [id, name]));
  const options = areas
    .filter(({ id, archived }) => !archived || id === chosen)
    .sort((a, b) => Number(b.departmentId === own) - Number(a.departmentId === own))
    .map(({ id, name, departmentId }) => {
      const department = departmentNames.get(departmentId);
      return { value: id, label: name, detail: department === name ? null : department };
    });
  return <PickerField {...field} options={options} />;
}
