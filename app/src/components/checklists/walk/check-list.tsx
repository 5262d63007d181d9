import { type Check, checkName, itemName, shownChecks } from '@safety/domain/checklists/checks';
import type { Reading } from '@safety/domain/checklists/readings';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Column } from '@/components/common/screen';
import { CameraModal } from '@/components/evidence/camera-modal';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/use-membership';
import { type DraftMark, draftOf, useRoundDrafts } from '@/stores/round-drafts';

import { progressOf } from './draft-marks';
import { ItemBar } from './item-bar';
import { LinkHazardSheet } from './link-hazard-sheet';
import { MoreSheet } from './more-sheet';
import { PointCard } from './point-card';
import { hazardsFor, type MarkingOptions, useMarking } from './use-marking';

// Keeps a field that is being typed in clear of the screen's footer.
const ABOVE_FOOTER = 160;

function Scroller(props: object): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={ABOVE_FOOTER} />;
}

function useMark(taskId: string, check: Check | undefined): DraftMark | undefined {
  return useRoundDrafts((drafts) => check && drafts[taskId]?.marks[check.key]);
}

type MarkedCardProps = Omit<ComponentProps<typeof PointCard>, 'mark'> & { taskId: string };

/** Each card reads its own mark, so that marking one does not draw the list again. */
function MarkedCard({ taskId, ...props }: MarkedCardProps): ReactNode {
  return <PointCard {...props} mark={useMark(taskId, props.check)} />;
}

export interface CheckListHandle {
  showFirstUnmarked: () => void;
  showItem: (id: string) => void;
}

interface CheckListProps extends MarkingOptions {
  checks: Check[];
  /** By the check's key. */
  lastReadings?: ReadonlyMap<string, Reading>;
  /** The item to open at, in place of the first unfinished one. */
  initialItemId?: string;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<CheckListHandle>;
}

/**
 * The checks of a walk, to be marked. Fills a `<Screen scroll={false}>`. Sections follow each
 * other in one list, and items are shown one at a time.
 */
export function CheckList({ ref, ...props }: CheckListProps): ReactNode {
  const { taskId, lastReadings, knownHazards } = props;
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const { marking, opened } = useMarking(props);
  const list = useRef<FlashListRef<Check>>(null);
  const mark = useMark(taskId, opened?.check);

  const shown = useRoundDrafts((drafts) =>
    shownChecks(props.checks, (key) => drafts[taskId]?.marks[key]),
  );
  const unfinished = useRoundDrafts((drafts) => {
    const { left } = progressOf(props.checks, drafts[taskId]?.marks ?? {}, timeZone);
    return new Set(left.map((check) => check.item?.id));
  });
  const items = [...new Set(shown.flatMap(({ item }) => item ?? []))];
  const [itemId, setItemId] = useState(props.initialItemId);
  const item =
    items.find(({ id }) => id === itemId) ?? items.find(({ id }) => unfinished.has(id)) ?? items[0];
  // Remembered, so that the item stays in view once it is finished.
  if (item && item.id !== itemId) setItemId(item.id);
  const checks = item ? shown.filter((check) => check.item === item) : shown;
  const at = item ? items.indexOf(item) : 0;
  const next = [...items.slice(at + 1), ...items.slice(0, at)].find(({ id }) => unfinished.has(id));

  function openItem(id: string): void {
    setItemId(id);
    list.current?.scrollToIndex({ index: 0, animated: false }).catch(() => undefined);
  }

  useImperativeHandle(ref, () => ({
    showItem: openItem,
    showFirstUnmarked() {
      const { left } = progressOf(props.checks, draftOf(taskId)?.marks ?? {}, timeZone);
      const index = checks.findIndex((check) => left.includes(check));
      if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
      else if (next) openItem(next.id);
    },
  }));

  function renderCheck({ item: check, index }: { item: Check; index: number }): ReactElement {
    const { section } = check.point;
    return (
      <Column className="gap-2 pb-3">
        {section && section !== checks[index - 1]?.point.section ? (
          <Text role="heading" variant="strong" className="px-1 pt-1">
            {section}
          </Text>
        ) : null}
        <MarkedCard
          {...{ taskId, check, marking, timeZone }}
          // A reused field would keep the keyboard, and type into another point.
          key={check.point.kind === 'verdict' ? undefined : check.key}
          number={index + 1}
          last={check.point.kind === 'number' ? lastReadings?.get(check.key) : undefined}
        />
      </Column>
    );
  }

  return (
    <>
      {item ? (
        <Column>
          <ItemBar {...{ items, unfinished }} current={item} onChange={openItem} />
        </Column>
      ) : null}
      <FlashList
        ref={list}
        testID="check-list"
        data={checks}
        keyExtractor={({ key }) => key}
        getItemType={({ point }) => point.kind}
        renderItem={renderCheck}
        renderScrollComponent={Scroller}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<Column className="gap-3 pb-3 pt-4">{props.header}</Column>}
        ListFooterComponent={
          <Column className="gap-3 pb-4">
            {next ? (
              <Button
                testID="next-item"
                variant={unfinished.has(item?.id) ? 'outline' : 'solid'}
                className="min-h-14"
                label={t('checklists:walk.goTo', { item: itemName(next) })}
                onPress={() => openItem(next.id)}
              />
            ) : null}
            {props.footer}
          </Column>
        }
      />
      {opened?.what === 'more' ? <MoreSheet check={opened.check} {...{ mark, marking }} /> : null}
      {opened?.what === 'link' ? (
        <LinkHazardSheet
          point={checkName(opened.check.point.text, opened.check.item)}
          known={hazardsFor(opened.check, knownHazards)}
          chosen={mark?.hazard?.id}
          onClose={marking.close}
          onReport={() => marking.report(opened.check)}
          onLink={(hazard) => marking.link(opened.check, hazard)}
        />
      ) : null}
      {opened?.what === 'camera' ? (
        <CameraModal
          photosOnly
          taken={mark?.photos ?? []}
          onCapture={(photo) => marking.addPhoto(opened.check, photo)}
          onClose={marking.close}
        />
      ) : null}
    </>
  );
}
