import type { Task } from '@safety/domain/inspections/views';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { useRoundDrafts } from '@/stores/round-drafts';

import { FinishSheet, type GivenProof, proofOwed } from '../proof/finish-sheet';
import { RoundProgress, useRoundProgress } from './round-progress';

interface WalkingFooterProps {
  task: Task;
  /** Shown while there are checks left. */
  scanButton: ReactNode;
  /** Null until the walk has begun. */
  onNextUnmarked: (() => void) | null;
  onSubmit: (proof?: GivenProof) => void;
}

/** The only part of the screen, beside its own card, that a mark draws again. */
export function WalkingFooter(props: WalkingFooterProps): ReactNode {
  const { task, scanButton, onNextUnmarked, onSubmit } = props;
  const { t } = useTranslation();
  const draft = useRoundDrafts((drafts) => drafts[task.id]);
  const left = useRoundProgress(task).left.length;
  const [finishing, setFinishing] = useState(false);
  const owesProof = draft && Object.values(proofOwed(draft)).includes(true);
  return (
    <>
      <RoundProgress task={task} />
      <View className="flex-row gap-3">
        {left > 0 ? scanButton : null}
        <Button
          testID="submit-round"
          className="min-h-14 flex-1"
          disabled={left > 0}
          label={left > 0 ? t('inspections:round.left', { left }) : t('inspections:round.submit')}
          onPress={() => (owesProof ? setFinishing(true) : onSubmit())}
        />
        {left > 0 && onNextUnmarked ? (
          <IconButton
            testID="next-unmarked"
            icon={ArrowDownToDot}
            className="h-auto w-14 rounded border border-input"
            label={t('checklists:walk.nextUnmarked')}
            onPress={onNextUnmarked}
          />
        ) : null}
      </View>
      {finishing && draft ? (
        <FinishSheet draft={draft} onFinish={onSubmit} onClose={() => setFinishing(false)} />
      ) : null}
    </>
  );
}
