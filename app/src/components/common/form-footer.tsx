import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { SheetCloser } from '@/components/ui/sheet';

import { goBack } from './screen';

interface FormFooterProps {
  /** Defaults to "Save". */
  submitLabel?: string;
  onSubmit: () => unknown;
  /** Defaults to closing the surrounding sheet, or else going back. */
  onCancel?: () => void;
  /** A warning to read before submitting. */
  notice?: string;
  variant?: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function FormFooter({
  submitLabel,
  onSubmit,
  onCancel,
  notice,
  testID = 'form-submit',
  ...submit
}: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = use(SheetCloser);
  const cancel = onCancel ?? closeSheet ?? goBack;
  return (
    <View className="flex-row flex-wrap gap-3">
      {notice ? (
        <View className="w-full">
          <Banner testID="form-notice" tone="warning" message={notice} />
        </View>
      ) : null}
      <Button
        testID="form-cancel"
        variant="outline"
        needs={80}
        label={t('common:cancel')}
        disabled={submit.loading}
        onPress={() => cancel()}
      />
      <Button
        {...submit}
        testID={testID}
        needs={160}
        label={submitLabel ?? t('common:save')}
        onPress={() => onSubmit()}
      />
    </View>
  );
}
