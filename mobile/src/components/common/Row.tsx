import type { Kind } from '@symptom-diary/core/entries';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { textSize } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { KindIcon } from './KindIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  /** Small text opposite the title, such as a time. */
  aside?: string;
  icon?: IconName;
  /** A kind of entry, whose own icon takes the place of `icon`. */
  kind?: Kind;
  danger?: boolean;
  /** With no ground or side padding of its own, for use inside a card or dialog. */
  bare?: boolean;
  onPress?: () => void;
  /** For a row that opens and closes others. */
  expanded?: boolean;
  /** Takes the chevron's place. False for none. */
  trailing?: ReactNode;
  /** Further lines, such as a badge. */
  children?: ReactNode;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, aside, icon, kind, danger, bare, onPress, trailing, children, testID } = props;
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID={testID}
      {...(onPress && { onPress, 'aria-expanded': props.expanded })}
      style={[
        styles.row,
        !bare && styles.ground,
        isCrowded && styles.close,
        isCrowded && !bare && styles.narrowEdges,
      ]}
    >
      {!isCrowded && (kind ?? icon) && (
        <View style={styles.icon}>
          {kind ? (
            <KindIcon kind={kind} />
          ) : (
            icon && <IconDisc name={icon} tone={danger ? 'danger' : 'gold'} />
          )}
        </View>
      )}
      <View style={[styles.words, isCrowded && styles.mostOfRow]}>
        <View style={styles.head}>
          <Text variant="strong" tone={danger ? 'danger' : 'normal'} style={styles.title}>
            {title}
          </Text>
          {!!aside && (
            <Text variant="caption" tone="quiet">
              {aside}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="quiet" />)}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  ground: {
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  close: { gap: SPACE.xs, flexWrap: 'wrap' },
  mostOfRow: { minWidth: '65%' },
  narrowEdges: { paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  icon: { alignSelf: 'flex-start', marginVertical: 2 },
  title: { minWidth: 0, maxWidth: '100%', flexGrow: 1, flexShrink: 1, flexBasis: textSize(110) },
  words: { flex: 1, gap: 2 },
}));
