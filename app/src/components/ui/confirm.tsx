import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/lib/i18n';

import { Button } from './button';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Archive", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean): void {
  useQuestion.getState().asked?.resolve(yes);
  useQuestion.setState({ asked: undefined });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common:discard.title'),
    message: i18n.t('common:discard.message'),
    confirmLabel: i18n.t('common:discard.confirm'),
    cancelLabel: i18n.t('common:discard.cancel'),
    danger: true,
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  return asked ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={asked.title}
      onRequestClose={() => answer(false)}
    >
      <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
        <View
          testID="confirm-dialog"
          className="w-full max-w-dialog shrink gap-5 rounded-2xl bg-card p-5"
        >
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" variant="heading">
              {asked.title}
            </Text>
            {asked.message ? <Text className="text-body">{asked.message}</Text> : null}
          </ScrollView>
          <View className="flex-row flex-wrap gap-3">
            <Button
              testID="confirm-no"
              variant="outline"
              className="grow"
              label={asked.cancelLabel ?? t('common:cancel')}
              onPress={() => answer(false)}
            />
            <Button
              testID="confirm-yes"
              variant={asked.danger ? 'danger' : 'solid'}
              className="grow"
              label={asked.confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  ) : null;
}
