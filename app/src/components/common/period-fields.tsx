import { isReversed, type Period, REVERSED_PERIOD } from '@safety/domain/common/period';
import type { ReactNode } from 'react';

import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { useLanguage } from '@/lib/i18n';

interface PeriodFieldsProps {
  period: Partial<Period>;
  labels: Record<keyof Period, string>;
  onChange: (end: keyof Period, day: string) => void;
  optional?: boolean;
  className?: string;
}

/** A first and a last day. A day that is cleared comes back as empty text. */
export function PeriodFields(props: PeriodFieldsProps): ReactNode {
  const { period, labels, onChange, optional, className } = props;
  const language = useLanguage();
  return (['from', 'to'] as const).map((end) => {
    const error = end === 'to' && isReversed(period) ? REVERSED_PERIOD[language] : undefined;
    return (
      <Field key={end} label={labels[end]} {...{ optional, className, error }}>
        <DateInput
          mode="date"
          testID={`field-${end}`}
          label={labels[end]}
          optional={optional}
          invalid={Boolean(error)}
          value={period[end] || null}
          onChange={(day) => onChange(end, day ?? '')}
        />
      </Field>
    );
  });
}
