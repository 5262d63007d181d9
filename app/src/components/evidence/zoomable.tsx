import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableProps {
  /** A sideways swipe while not zoomed in. Towards the left is 1. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ onSwipe, children }: ZoomableProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function look(zoom: number, dx: number, dy: number): void {
    'worklet';
    const { x, y } = view.get();
    const spare = (zoom - 1) / 2;
    view.set({
      zoom,
      x: clamp(x + dx, -width * spare, width * spare),
      y: clamp(y + dy, -height * spare, height * spare),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      look(clamp(view.get().zoom * scaleChange, 1, MOST_ZOOM), 0, 0);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => look(view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, 0, 0)),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => look(view.get().zoom, changeX, changeY))
      .onEnd(({ translationX }, finished) => {
        if (finished && view.get().zoom === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        }
      }),
  );
  const moved = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, moved]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
