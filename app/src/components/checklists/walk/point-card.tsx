import type { Check } from '@safety/domain/checklists/checks';
import { MARK_PROBLEMS, RESULT_NAMES } from '@safety/domain/checklists/marks';
import { describeLimits, withUnit } from '@safety/domain/checklists/point';
import type { Reading } from '@safety/domain/checklists/readings';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Tick from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { RemovePhotoButton } from '@/components/evidence/photos-field';
import { factLine } from '@/components/people/describe';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';
import type { DraftMark } from '@/stores/round-drafts';

import { PointHeading } from '../point-heading';
import { UnlessRefused } from '../unless-refused';
import { AnswerInput } from './answer-input';
import { whatIsMissing } from './draft-marks';
import type { Marking } from './use-marking';

interface PartProps {
  check: Check;
  mark: DraftMark | undefined;
  marking: Marking;
}

function Verdict({ check, mark, marking }: PartProps): ReactNode {
  const language = useLanguage();
  const choices = [
    ['ok', 'positive', Tick, () => marking.settle(check, 'ok')],
    ['hazard', 'danger', TriangleAlert, () => marking.hazard(check)],
  ] as const;
  return (
    <View role="radiogroup" aria-label={check.point.text} className="flex-row flex-wrap gap-3">
      {choices.map(([result, variant, icon, onPress]) => (
        <Button
          key={result}
          testID={`point-${check.index}-${result}`}
          role="radio"
          aria-checked={mark?.result === result}
          variant={mark?.result === result ? variant : 'outline'}
          icon={icon}
          label={RESULT_NAMES[result][language]}
          className="min-h-16 rounded-lg"
          needs={112}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

function LastReading({ check, marking, last }: PartProps & { last: Reading }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const value = withUnit(last.value, last.unit);
  return (
    <Button
      testID={`point-${check.index}-last`}
      variant="ghost"
      icon={ChartLine}
      className="px-0"
      label={t('checklists:walk.last', { value, time: dateTime(last.at, 'MM-dd HH:mm') })}
      onPress={() => marking.chart(check)}
    />
  );
}

/** What the point offers beside its answer: its history, "not applicable" and the camera. */
function Extras(props: PartProps & { last: Reading | undefined }): ReactNode {
  const { check, mark, marking, last } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { allowNotApplicable, photoRequired } = check.point;
  if (!last && !allowNotApplicable && !photoRequired) return null;
  const applies = mark?.result !== 'not_applicable';
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      {last ? <LastReading {...props} last={last} /> : null}
      {allowNotApplicable ? (
        <Button
          testID={`point-${check.index}-not-applicable`}
          role="checkbox"
          aria-checked={!applies}
          variant={applies ? 'outline' : 'solid'}
          className="rounded-lg"
          label={RESULT_NAMES.not_applicable[language]}
          onPress={() => (applies ? marking.settle(check, 'not_applicable') : marking.clear(check))}
        />
      ) : null}
      {photoRequired && !mark?.photos?.length ? (
        <Button
          testID={`point-${check.index}-camera`}
          variant="outline"
          icon={Camera}
          className="rounded-lg"
          label={t('checklists:walk.photoNeeded')}
          onPress={() => marking.openCamera(check)}
        />
      ) : null}
    </View>
  );
}

interface PointCardProps extends PartProps {
  number: number;
  last: Reading | undefined;
  timeZone: string;
}

/** Marking it OK does not change its height, so the next button stays under the thumb. */
export const PointCard = memo(function PointCard(props: PointCardProps): ReactNode {
  const { check, mark, marking, number, timeZone } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, kind, standard, basis } = check.point;
  const testID = `point-${check.index}`;
  const missing = whatIsMissing(check, mark, timeZone);
  const problem = missing === 'result' ? null : missing;
  const limits = describeLimits(check.point);
  const { photos = [], hazard, reason } = mark ?? {};
  return (
    <Card testID={testID} className="gap-3">
      <PointHeading
        {...{ number, text }}
        result={missing ? undefined : mark?.result}
        notes={[
          standard,
          limits && t('checklists:walk.limits', { limits }),
          basis && t('checklists:walk.basis', { basis }),
        ]}
        trailing={
          <IconButton
            testID={`${testID}-more`}
            icon={Ellipsis}
            color="muted"
            className="-my-2.5 -mr-3"
            label={t('checklists:walk.more', { point: text })}
            onPress={() => marking.more(check)}
          />
        }
      />
      {kind === 'verdict' ? (
        <Verdict {...props} />
      ) : (
        <AnswerInput
          {...{ check, marking }}
          value={mark?.value ?? ''}
          invalid={problem === 'value' || problem === 'hazard'}
        />
      )}
      {problem ? (
        <Text role="alert" variant="secondary" className="text-error">
          {MARK_PROBLEMS[problem][language]}
        </Text>
      ) : null}
      {problem === 'hazard' && kind !== 'verdict' ? (
        <Button
          testID={`${testID}-hazard`}
          variant="danger"
          icon={TriangleAlert}
          label={t('checklists:walk.report')}
          onPress={() => marking.hazard(check)}
        />
      ) : null}
      <Extras {...props} />
      {photos.length > 0 ? (
        <EvidenceGrid
          testID={`${testID}-photo`}
          items={photos}
          columns={3}
          overlay={(index) => (
            <RemovePhotoButton
              index={index}
              onPress={() => photos[index] && marking.removePhoto(check, photos[index])}
            />
          )}
        />
      ) : null}
      {reason ? (
        <Text variant="secondary" className="rounded-lg bg-warning-tint px-3 py-2 text-heading">
          {factLine(RESULT_NAMES.unchecked[language], reason)}
        </Text>
      ) : null}
      {hazard ? (
        <UnlessRefused hazardId={hazard.id}>
          <Text variant="secondary" className="rounded-lg bg-error-tint px-3 py-2 text-heading">
            {factLine(hazard.number, hazard.title)}
          </Text>
        </UnlessRefused>
      ) : null}
    </Card>
  );
});
