import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useWide } from '@/hooks/use-wide';

const WIDTHS = { form: 'max-w-form', page: 'max-w-page', full: '' };

interface ScreenFrame {
  /** Replaces the back button. Null leaves the place empty. */
  leading?: ReactNode;
  trailing?: ReactNode;
  banners?: ReactNode;
  /** A tab bar already keeps the screen clear of the home bar. */
  aboveTabBar?: boolean;
  /** The screen is drawn beside a table. */
  atSide?: boolean;
}

/** How the shell adds its own parts to the screens inside it. */
export const ScreenFrameProvider = createContext<ScreenFrame>({});
const ColumnWidth = createContext<keyof typeof WIDTHS>('page');

/** Back, or home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function useAtSide(): boolean {
  return use(ScreenFrameProvider).atSide ?? false;
}

export function useTwoColumns(): boolean {
  const atSide = useAtSide();
  return useWide() && !atSide;
}

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(ScreenFrameProvider).aboveTabBar ? 0 : bottom;
}

/** The screen's centred column, with its gutters. */
export function Column({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={cn('w-full self-center px-4', WIDTHS[use(ColumnWidth)], className)}>
      {children}
    </View>
  );
}

interface HeaderProps {
  /** Without one there is no header. */
  title?: string;
  /** False hides the back button; a function replaces what it does. */
  back?: false | (() => void);
  actions?: ReactNode;
}

function Header({ title, back = goBack, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { leading: given, trailing } = use(ScreenFrameProvider);
  const backButton = back ? (
    <IconButton testID="back" icon={ArrowLeft} label={t('common:back')} onPress={() => back()} />
  ) : null;
  const leading = given === undefined ? backButton : given;
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-hairline bg-card px-1">
      {leading ?? <View className="w-4" />}
      <Text
        testID="screen-title"
        role="heading"
        variant="heading"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
      {trailing}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  width?: keyof typeof WIDTHS;
  /** False hands the whole area, with no gutters, to a list or a map. */
  scroll?: boolean;
  /** Stays beneath the header: search and filters. */
  toolbar?: ReactNode;
  /** Stays at the bottom, and rides above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** For the scrolling column, whose children are 12 apart. */
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  width = 'page',
  scroll = true,
  toolbar,
  footer,
  onRefresh,
  className,
  testID,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { banners } = use(ScreenFrameProvider);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const titled = header.title !== undefined;

  return (
    <ColumnWidth value={width}>
      <View
        testID={testID}
        className="flex-1 bg-page"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className={titled ? 'bg-card' : 'bg-page'} style={{ height: insets.top }} />
        {titled ? <Header {...header} /> : null}
        {banners}
        {toolbar ? <Column className="gap-1 pb-1 pt-3">{toolbar}</Column> : null}
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + 32}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
          >
            <Column className={cn('grow gap-3 py-4', className)}>{children}</Column>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <View
              className="border-t border-hairline bg-card"
              style={{ paddingBottom: bottom }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <Column className="gap-3 py-3">{footer}</Column>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ColumnWidth>
  );
}
