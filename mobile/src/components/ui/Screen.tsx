import type { ReactNode } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { colors } from '@/theme';
import { OfflineBanner } from './OfflineBanner';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { Surface } from './Surface';
import { PinnedText } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

const FILL = { flex: 1 };

/** Keeps the focused field and its error clear of the keyboard and of a footer riding on it. */
const KEYBOARD_CLEARANCE = 130;

type Props = HeaderProps & {
  dark?: boolean;
  /** False gives a bare body, for content that scrolls by itself. */
  scroll?: boolean;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

function ScrollingBody({
  dark,
  onRefresh,
  children,
}: Pick<Props, 'dark' | 'onRefresh' | 'children'>): ReactNode {
  const pull = usePullToRefresh(async () => onRefresh?.());
  return (
    <KeyboardAwareScrollView
      style={FILL}
      // Lets a browser's keyboard scroll a page that has no control in it.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl {...pull} tintColor={dark ? colors.gold : colors.primary} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function Screen({ dark, scroll = true, footer, onRefresh, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar keeps clear of the home bar.
  const bottom = header.tab ? 0 : insets.bottom;
  const column = classes('w-full self-center', !header.wide && 'max-w-form');
  const fill = dark ? 'bg-chrome' : 'bg-white';
  const footerBar = footer ? (
    <View className={fill}>
      <View className="w-full max-w-form gap-2 self-center px-5 pb-4 pt-3">
        <PinnedText>{footer}</PinnedText>
      </View>
    </View>
  ) : null;

  return (
    <Surface dark={dark}>
      <View className={classes('flex-1', fill)} style={{ paddingBottom: bottom }}>
        {scroll ? (
          <>
            <ScreenHeader {...header} />
            <OfflineBanner />
            <ScrollingBody dark={dark} onRefresh={onRefresh}>
              <View className={classes(column, 'gap-5 p-5')}>{children}</View>
            </ScrollingBody>
            {footerBar && <KeyboardStickyView offset={{ opened: bottom }}>{footerBar}</KeyboardStickyView>}
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <ScreenHeader {...header} />
            <OfflineBanner />
            <View className={classes(column, 'flex-1')}>{children}</View>
            {footerBar}
          </KeyboardAvoidingView>
        )}
      </View>
    </Surface>
  );
}
