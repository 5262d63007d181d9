import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { withMessage } from '@safety/domain/common/validation';
import { MAX_PHOTOS } from '@safety/domain/evidence/api';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { type BoundProps, Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { EvidenceSource } from '@/hooks/use-evidence-file';
import { cameraAccess } from '@/lib/evidence/camera';
import type { CameraObstacle } from '@/lib/evidence/camera-type';
import type { Capture } from '@/lib/evidence/capture';
import { discardCaptures } from '@/services/capture.service';

import { CameraModal } from './camera-modal';
import { EvidenceGrid } from './evidence-grid';

/** What a form holds where the request has media keys. */
export const photos = z
  .custom<Capture[]>()
  .refine(
    (captures) => captures.length > 0,
    withMessage({ zh: '请至少拍一张照片或一段视频', en: 'Take at least one photo or a video' }),
  );

export function ObstacleNotice({ obstacle }: { obstacle: CameraObstacle }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = cameraAccess;
  const reason = obstacle === 'denied' && !openSettings ? 'deniedInBrowser' : obstacle;
  return (
    <Banner
      testID="camera-obstacle"
      tone="warning"
      icon={CameraOff}
      title={t('evidence:obstacle.title')}
      message={t(`evidence:obstacle.${reason}`)}
      action={
        openSettings
          ? { label: t('evidence:obstacle.openSettings'), onPress: openSettings }
          : undefined
      }
    />
  );
}

interface RemovePhotoButtonProps {
  index: number;
  isVideo?: boolean;
  idPrefix?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** For the corner of a thumbnail. */
export function RemovePhotoButton({
  index,
  isVideo,
  idPrefix = '',
  ...props
}: RemovePhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable
      {...props}
      testID={`${idPrefix}remove-photo-${index}`}
      aria-label={
        isVideo ? t('evidence:video.remove') : t('evidence:remove', { number: index + 1 })
      }
      className="absolute -right-1 -top-1 h-12 w-12 items-center justify-center"
    >
      <View className="rounded-full border border-paper bg-ink p-1">
        <Icon as={X} color="paper" size={14} />
      </View>
    </Tappable>
  );
}

interface PhotosFieldOptions {
  /** What the camera can show faintly, to line up with. */
  guides?: readonly EvidenceSource[];
  /** For photos that a form does not need: a low button until there are some. */
  compact?: boolean;
  takeLabel?: string;
  /** Tells its test ids from those of another such field on the screen. */
  idPrefix?: string;
}

/** Photos or one video, from the app's own camera. There is deliberately no way to pick from the gallery. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  guides = [],
  compact,
  takeLabel,
  idPrefix = '',
}: BoundProps<Values, Output> & PhotosFieldOptions): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const captures: Capture[] = field.value;
  const [shooting, setShooting] = useState(false);
  const [obstacle, setObstacle] = useState<CameraObstacle | null>(null);
  const locked = formState.isSubmitting;
  const none = captures.length === 0;
  const isVideo = captures[0]?.kind === 'video';

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const found = await cameraAccess.request();
    setObstacle(found);
    setShooting(!found);
  }

  function remove(index: number): void {
    field.onChange(captures.filter((_, other) => other !== index));
    discardCaptures(captures.slice(index, index + 1));
  }

  const emptyShape = compact ? 'min-h-12 flex-row gap-2 px-3' : 'min-h-32';
  const takeButton = (
    <Tappable
      testID={`${idPrefix}take-photo`}
      disabled={locked}
      onPress={openCamera}
      className={cn(
        'items-center justify-center gap-1 rounded-lg border border-dashed bg-inset',
        none ? emptyShape : 'flex-1',
        fieldState.invalid ? 'border-error' : 'border-muted',
      )}
    >
      <Icon as={Camera} color="heading" size={none && !compact ? 36 : 22} strokeWidth={1.5} />
      <Text variant={none ? 'strong' : 'label'}>
        {none ? (takeLabel ?? t('evidence:take')) : t('evidence:takeMore')}
      </Text>
    </Tappable>
  );
  const removeButton = (index: number): ReactNode => (
    <RemovePhotoButton
      {...{ index, isVideo, idPrefix }}
      disabled={locked}
      onPress={() => remove(index)}
    />
  );

  return (
    <Field label={label} hint={hint ?? t('evidence:photosHint')} error={fieldState.error?.message}>
      {none ? (
        takeButton
      ) : (
        <EvidenceGrid
          testID={`${idPrefix}photo`}
          items={captures}
          columns={isVideo ? 2 : 3}
          overlay={removeButton}
          last={captures.length < MAX_PHOTOS && !isVideo ? takeButton : null}
        />
      )}
      {obstacle ? <ObstacleNotice obstacle={obstacle} /> : null}
      {shooting ? (
        <CameraModal
          taken={captures}
          // Only the server makes a video's poster.
          guides={guides.filter((guide) => guide.kind === 'photo' || 'url' in guide)}
          onCapture={(capture) => field.onChange([...captures, capture])}
          onClose={() => setShooting(false)}
        />
      ) : null}
    </Field>
  );
}
