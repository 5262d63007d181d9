import { changeView, type FilterPart } from '@safety/domain/lists/filters';
import type { List, ListView } from '@safety/domain/lists/model';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

import { FilterControl, isBeforeItsStart } from './filter-control';

interface FilterSheetProps<Row, Shown> {
  title: string;
  list: List<Row, Shown>;
  /** All that the list offers, or one column's. */
  parts: FilterPart<Row>[];
  view: Shown;
  suggestions?: Record<string, string[] | undefined>;
  onApply: (view: Shown) => void;
  onClose: () => void;
}

export function FilterSheet<Row, Shown extends ListView>(
  props: FilterSheetProps<Row, Shown>,
): ReactNode {
  const { title, list, parts, view, onClose } = props;
  const { t } = useTranslation();
  const [draft, setDraft] = useState(view);
  const cleared = Object.fromEntries(parts.map(({ key }) => [key, undefined]));

  function apply(chosen: Shown): void {
    props.onApply(chosen);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="outline"
        needs={80}
        label={t('common:clear')}
        onPress={() => apply(changeView(list, view, cleared))}
      />
      <Button
        testID="filter-apply"
        needs={160}
        label={t('lists:apply')}
        disabled={parts.some((part) => isBeforeItsStart(part, draft))}
        onPress={() => apply(draft)}
      />
    </View>
  );
  return (
    <Sheet open {...{ title, footer, onClose }}>
      {parts.map((part) => (
        <FilterControl
          key={part.key}
          part={part}
          view={draft}
          suggestions={props.suggestions?.[part.key]}
          onChange={(value) => setDraft(changeView(list, draft, { [part.key]: value }))}
          onSubmit={() => apply(draft)}
        />
      ))}
    </Sheet>
  );
}
