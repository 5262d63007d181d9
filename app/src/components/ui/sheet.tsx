import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { BottomSheetModal, BottomSheetModalProvider, BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useKeyboardInset } from '@/hooks/use-keyboard-inset';
import { useWide } from '@/hooks/use-wide';
import { takeBackPress } from '@/lib/navigation/back-press';
import { holdPage } from '@/lib/navigation/hold-page';

import { IconButton } from './button';
import { confirmDiscard } from './confirm';
import { Text } from './text';

const HANDLE_HEIGHT = 20;
const SLIDE = { duration: 200 };

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view beneath the scrolling content. */
  footer?: ReactNode;
  /** Something has been entered, so closing asks first. */
  dirty?: boolean;
  /** Turn off while a finger is drawing inside. */
  scrollEnabled?: boolean;
  testID?: string;
  children: ReactNode;
}

/** Closes the surrounding sheet, asking first if that would lose something. */
export const SheetCloser = createContext<(() => void) | null>(null);

const useOpenSheets = create(() => 0);

function Handle(): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-t-3xl bg-card"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-10 rounded-full bg-input" />
    </View>
  );
}

function Scrim({ className }: { className?: string }): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={use(SheetCloser)}
      className={cn('absolute inset-0', className)}
    />
  );
}

function Panel({
  title,
  footer,
  scrollEnabled,
  testID = 'sheet',
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The sheet is never told of the keyboard, so this padding is the only allowance made for it.
  const keyboard = useKeyboardInset();
  const covered = Math.max(keyboard, insets.bottom);

  return (
    <View
      className={wide ? 'items-center justify-center' : 'bg-card'}
      style={{
        ...(wide ? { height } : { maxHeight: height - insets.top - HANDLE_HEIGHT - 24 }),
        paddingBottom: covered,
      }}
    >
      {wide ? <Scrim /> : null}
      <View
        testID={testID}
        role="dialog"
        aria-modal
        aria-label={title}
        className={cn('w-full shrink', wide ? 'my-10 max-w-sheet rounded-3xl bg-card p-2' : null)}
      >
        <View className="flex-row items-center gap-2 pl-4 pr-1">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton
            testID="sheet-close"
            icon={X}
            color="muted"
            label={t('common:close')}
            onPress={use(SheetCloser)}
          />
        </View>
        <ScrollView
          scrollEnabled={scrollEnabled}
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
          contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-3 px-4 pb-4 pt-2">{footer}</View> : null}
      </View>
    </View>
  );
}

function OpenSheet(props: SheetProps): ReactNode {
  const wide = useWide();
  const modal = useRef<BottomSheetModal>(null);
  // Null once unmounted, so that this sheet's closing animation cannot close the next sheet.
  const latest = useRef<SheetProps | null>(props);
  useEffect(() => {
    latest.current = props;
    return () => {
      latest.current = null;
    };
  });

  const close = useCallback(async (): Promise<void> => {
    if (!latest.current?.dirty || (await confirmDiscard())) latest.current?.onClose();
  }, []);
  const Backdrop = useCallback(
    () => (
      <SheetCloser value={close}>
        <Scrim className="bg-scrim" />
      </SheetCloser>
    ),
    [close],
  );

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    useOpenSheets.setState((count) => count + 1);
    const releaseBackPress = takeBackPress(close);
    return () => {
      releaseBackPress();
      useOpenSheets.setState((count) => count - 1);
    };
  }, [close]);
  useEffect(() => (props.dirty ? holdPage(close) : undefined), [props.dirty, close]);

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      enablePanDownToClose={!props.dirty}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      backgroundComponent={null}
      handleComponent={wide ? null : Handle}
      backdropComponent={Backdrop}
      onDismiss={() => latest.current?.onClose()}
    >
      <BottomSheetView>
        <SheetCloser value={close}>
          <Panel {...props} />
        </SheetCloser>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** Wraps the screens, and keeps the Tab key and screen readers out of them beneath a sheet. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const covered = useOpenSheets((count) => count > 0);
  const hidden = { 'aria-hidden': covered, inert: covered };
  return (
    <BottomSheetModalProvider>
      <View {...hidden} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Rises from the bottom of a phone, and sits in the middle of a wide screen. */
export function Sheet(props: SheetProps): ReactNode {
  return props.open ? <OpenSheet {...props} /> : null;
}
