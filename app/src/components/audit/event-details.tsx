import type { AuditEvent } from '@safety/domain/audit/api';
import { detailLines } from '@safety/domain/audit/details';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

import { Highlighted } from './highlighted';

interface EventDetailsProps {
  event: AuditEvent;
  /** Keys of the lines that the screen already shows elsewhere. */
  omit?: readonly string[];
  /** Words to highlight. */
  q?: string;
}

/** An event's notes and changed values, a line each. */
export function EventDetails({ event, omit = [], q }: EventDetailsProps): ReactNode {
  const language = useLanguage();
  const lines = detailLines(event, language).filter(({ key }) => !omit.includes(key));
  return lines.map(({ key, label, value }) => (
    <Text key={key} variant="secondary">
      <Text variant="secondary" className="text-muted">
        {label}
        {language === 'zh' ? '：' : ': '}
      </Text>
      <Highlighted text={value} q={q} />
    </Text>
  ));
}
