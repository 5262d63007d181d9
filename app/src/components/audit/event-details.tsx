import type { AuditEvent } from '@safety/domain/audit/api';
import { detailLines } from '@safety/domain/audit/details';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

/** An event's notes and changed values, a line each. */
export function EventDetails({ event }: { event: AuditEvent }): ReactNode {
  const language = useLanguage();
  return detailLines(event.detail, language).map(({ key, label, value }) => (
    <Text key={key} variant="secondary">
      <Text variant="secondary" className="text-muted">
        {label}
        {language === 'zh' ? '：' : ': '}
      </Text>
      {value}
    </Text>
  ));
}
