import type { PointResult } from '@safety/domain/checklists/marks';
import { taskApi } from '@safety/domain/inspections/api';
import type { Task } from '@safety/domain/inspections/views';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PointHeading } from '@/components/checklists/point-heading';
import { ReadingsSheet } from '@/components/checklists/readings-sheet';
import { ResultList } from '@/components/checklists/result-list';
import { Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useRoundDrafts } from '@/stores/round-drafts';

/** What a round found or, if nobody has walked it, what it asks. */
export function RoundResults({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const [charted, setCharted] = useState<PointResult | null>(null);
  const sent = useApi(taskApi.get, { params: { id: task.id } }).data?.evidence ?? [];
  const marks = Object.values(useRoundDrafts((drafts) => drafts[task.id])?.marks ?? {});
  const unsent = marks.flatMap((mark) => mark?.photos ?? []);
  if (!task.run) {
    return (
      <Section testID="results" title={t('inspections:field.checkPoints')}>
        {task.checkPoints.map((text, at) => (
          <View key={at} className="px-4 py-3">
            <PointHeading number={at + 1} text={text} />
          </View>
        ))}
      </Section>
    );
  }
  return (
    <>
      <ResultList results={task.results} evidence={[...sent, ...unsent]} onChart={setCharted} />
      {charted ? (
        <ReadingsSheet
          templateId={task.templateId}
          point={{ ...charted, id: charted.pointId, text: charted.point, itemId: charted.item?.id }}
          onClose={() => setCharted(null)}
        />
      ) : null}
    </>
  );
}
