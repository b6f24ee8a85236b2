import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { PinnedText } from './PinnedText';
import { InnerHeader, TabHeader } from './ScreenHeader';

export interface ScreenProps {
  /** `inner` has a back arrow and a centred title. The others show any title large, and `tab` needs a tab bar below. */
  variant?: 'inner' | 'tab' | 'plain';
  title?: string;
  /** Sits at the end of the header. */
  action?: ReactNode;
  onBack?: () => void;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a FlatList; give that `SCREEN_CONTENT`. */
  scroll?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export const SCREEN_CONTENT = { ...COLUMN, padding: SPACE.lg } as const;

export function Screen(props: ScreenProps): ReactElement {
  const { variant = 'inner', title, action, footer, scroll = true, refresh, scrollRef, children } = props;
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabHeader = variant !== 'inner' && title !== undefined && <TabHeader title={title} action={action} />;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar keeps clear of the home bar itself.
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
  };
  return (
    // Android draws edge to edge, so it needs the padding too: its window no longer shrinks for the keyboard.
    <AboveKeyboard spare={safeArea.paddingBottom} style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        {variant === 'inner' && <InnerHeader title={title ?? ''} action={action} onBack={props.onBack} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // A keyboard can then scroll a page that holds only text.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.gold} />}
          >
            {tabHeader}
            {children}
          </ScrollView>
        ) : (
          <>
            {tabHeader && <View style={styles.fixedHeader}>{tabHeader}</View>}
            {children}
          </>
        )}
        {!!footer && (
          <View style={styles.footerEdge}>
            <View style={styles.footer}>
              <PinnedText>{footer}</PinnedText>
            </View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { ...SCREEN_CONTENT, flexGrow: 1, gap: SPACE.md, paddingBottom: SPACE.xl },
  fixedHeader: { ...SCREEN_CONTENT, paddingBottom: SPACE.md },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { ...SCREEN_CONTENT, gap: SPACE.sm, paddingVertical: SPACE.md },
}));
