import type { Check } from '@safety/domain/checklists/checks';
import { MAX_REASON_LENGTH, RESULT_NAMES } from '@safety/domain/checklists/marks';
import { requiredText } from '@safety/domain/common/fields';
import { MAX_PHOTOS } from '@safety/domain/evidence/api';
import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Row, Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';
import type { DraftMark } from '@/stores/round-drafts';

import type { Marking } from './use-marking';

const USUAL_REASONS = ['locked', 'stopped', 'unsafe'] as const;
const reasonForm = z.object({ reason: requiredText(MAX_REASON_LENGTH) });

interface MoreSheetProps {
  check: Check;
  mark: DraftMark | undefined;
  marking: Marking;
}

/** The rarer things to do with a point, kept off its card. */
export function MoreSheet({ check, mark, marking }: MoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useZodForm(reasonForm, { defaultValues: { reason: mark?.reason ?? '' } });
  const giveUp = (reason: string): void => marking.settle(check, 'unchecked', reason);
  const submit = form.submit(({ reason }) => giveUp(reason));
  return (
    <Sheet
      open
      testID="more-sheet"
      title={check.point.text}
      dirty={form.formState.isDirty}
      onClose={marking.close}
    >
      <Section>
        {check.point.kind === 'verdict' ? null : (
          <Row
            testID="more-hazard"
            icon={TriangleAlert}
            label={t('checklists:walk.report')}
            onPress={() => marking.hazard(check)}
          />
        )}
        {(mark?.photos?.length ?? 0) < MAX_PHOTOS ? (
          <Row
            testID="more-photo"
            icon={Camera}
            label={t('checklists:walk.addPhoto')}
            onPress={() => marking.openCamera(check)}
          />
        ) : null}
        {mark?.result ? (
          <Row
            testID="more-clear"
            icon={Eraser}
            label={t('checklists:walk.clear')}
            onPress={() => marking.clear(check)}
          />
        ) : null}
      </Section>
      <TextField
        control={form.control}
        name="reason"
        label={t('checklists:walk.reason')}
        onSubmitEditing={submit}
      />
      <View className="-my-2 flex-row flex-wrap gap-x-2">
        {USUAL_REASONS.map((name) => (
          <Pill
            key={name}
            testID={`reason-${name}`}
            label={t(`checklists:reasons.${name}`)}
            onPress={() => giveUp(t(`checklists:reasons.${name}`))}
          />
        ))}
      </View>
      <Button testID="mark-unchecked" label={RESULT_NAMES.unchecked[language]} onPress={submit} />
    </Sheet>
  );
}
