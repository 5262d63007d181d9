import type { Check } from '@safety/domain/checklists/checks';
import { MAX_ANSWER_LENGTH } from '@safety/domain/checklists/marks';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { DateInput } from '@/components/ui/date-input';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';

import type { Marking } from './use-marking';

const MAX_DIGITS = 12;

interface AnswerInputProps {
  check: Check;
  value: string;
  invalid: boolean;
  marking: Marking;
}

/** Where a number, option, text or date is given. Each keystroke is kept at once. */
export function AnswerInput({ check, value, invalid, marking }: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { kind, text, unit, min, options } = check.point;
  const testID = `point-${check.index}-value`;
  const type = (typed: string): void => marking.answer(check, typed, false);
  const give = (whole: string | null): void => marking.answer(check, whole ?? '', true);

  if (kind === 'choice') {
    const choices = options?.map(({ label }) => ({ value: label, label })) ?? [];
    return <Choices inline {...{ testID, value }} label={text} options={choices} onChange={give} />;
  }
  if (kind === 'date') {
    // A browser reports each digit of a year as a date, so the report waits for its button.
    const pick = (day: string | null): void => type(day ?? '');
    return <DateInput mode="date" {...{ testID, invalid, value }} label={text} onChange={pick} />;
  }
  const typing = { testID, value, invalid, 'aria-label': text, onChangeText: type };
  if (kind === 'text') {
    return (
      <Input
        {...typing}
        maxLength={MAX_ANSWER_LENGTH}
        placeholder={t('checklists:walk.typeAnswer')}
      />
    );
  }
  return (
    <Input
      {...typing}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_DIGITS}
      className="min-h-16"
      placeholder={t('checklists:walk.typeReading')}
      onSubmitEditing={() => give(value)}
      trailing={
        <>
          {unit ? <Text className="pr-3 text-muted">{unit}</Text> : null}
          {/* A phone's decimal keypad has no minus. */}
          {(min ?? -1) < 0 ? (
            <IconButton
              icon={Diff}
              size={18}
              color="muted"
              label={t('checklists:walk.changeSign')}
              onPress={() => type(value.startsWith('-') ? value.slice(1) : `-${value}`)}
            />
          ) : null}
        </>
      }
    />
  );
}
