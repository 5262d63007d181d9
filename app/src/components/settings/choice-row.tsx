import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { Choices } from '@/components/ui/choices';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';

interface ChoiceRowProps<Value extends string> {
  label: string;
  icon: LucideIcon;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID: string;
}

/** A setting that takes effect as soon as it is chosen. */
export function ChoiceRow<Value extends string>({
  icon,
  onChange,
  ...choices
}: ChoiceRowProps<Value>): ReactNode {
  const { label, options, value, testID } = choices;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;

  function choose(chosen: Value): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Row {...{ label, icon, testID }} value={shown} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Choices {...choices} onChange={choose} />
      </Sheet>
    </>
  );
}
