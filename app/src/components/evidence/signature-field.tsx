import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { withMessage } from '@safety/domain/common/validation';
import { blankSignature } from '@safety/domain/evidence/refusals';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { z } from 'zod';

import { IconButton } from '@/components/ui/button';
import { type BoundProps, Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import {
  isSigned,
  pathOf,
  SIGNATURE_SIZE,
  SIGNATURE_STYLE,
  type Stroke,
} from '@/lib/evidence/signature';

/** What a form holds where the request has a signature's key. */
export const signature = z.custom<Stroke[]>().refine(isSigned, withMessage(blankSignature().text));

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;

const within = (most: number, value: number): number =>
  Math.round(Math.min(Math.max(value, 0), most));

/** Follows one finger, and hands over each stroke when it lifts. */
function usePen(
  padWidth: number,
  onStroke: (stroke: Stroke) => void,
): { wet: Stroke; gesture: ReturnType<typeof Gesture.Pan> } {
  const [wet, setWet] = useState<Stroke>([]);
  // Touch events can outrun rendering.
  const points = useRef<Stroke>([]);

  function extend({ x, y }: { x: number; y: number }): void {
    const scale = WIDTH / padWidth;
    const point = { x: within(WIDTH, x * scale), y: within(HEIGHT, y * scale) };
    points.current = [...points.current, point];
    setWet(points.current);
  }

  function lift(): void {
    onStroke(points.current);
    points.current = [];
    setWet([]);
  }

  // With no least distance it takes the touch before any scroll view around it can.
  const pan = Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1);
  // eslint-disable-next-line react-hooks/refs -- the gesture only stores these handlers
  return { wet, gesture: pan.onBegin(extend).onUpdate(extend).onFinalize(lift) };
}

export function SignatureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const strokes: Stroke[] = field.value;
  const [padWidth, setPadWidth] = useState(WIDTH);
  const { wet, gesture } = usePen(padWidth, (stroke) => field.onChange([...strokes, stroke]));
  const path = pathOf([...strokes, wet]);

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View
        className={cn(
          'overflow-hidden rounded-lg border bg-paper',
          fieldState.invalid ? 'border-error' : 'border-input',
        )}
      >
        {path ? null : (
          <View className="absolute inset-0 items-center justify-center">
            <Text className="text-neutral-solid">{t('evidence:signature.hint')}</Text>
          </View>
        )}
        <GestureDetector gesture={gesture}>
          <View
            testID="signature-pad"
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            style={{ aspectRatio: WIDTH / HEIGHT }}
            onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          >
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
              <Path
                d={path}
                fill="none"
                stroke={SIGNATURE_STYLE.ink}
                strokeWidth={SIGNATURE_STYLE.strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </GestureDetector>
        {strokes.length > 0 ? (
          <IconButton
            testID="signature-clear"
            icon={Eraser}
            color="neutral-solid"
            className="absolute right-0 top-0"
            label={t('evidence:signature.clear')}
            onPress={() => field.onChange([])}
          />
        ) : null}
      </View>
    </Field>
  );
}
