import type { ReactElement } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { useIsArriving } from '@/hooks/timeline';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { SCREEN_CONTENT } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { EntryRow } from './EntryRow';
import type { Fold, Line } from './lines';

interface EntryListProps {
  lines: Line[] | undefined;
  hasMore: boolean;
  onEndReached: () => void;
  header?: ReactElement;
  empty?: ReactElement;
  wholeNotes?: boolean;
}

/** A screenful is drawn first, and the rest in small batches. */
const FIRST_ROWS = 9;

function FoldRow({ isOpen, toggle, ...words }: Fold): ReactElement {
  const chevron = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />;
  return <Row {...words} bare testID="fold" expanded={isOpen} onPress={toggle} trailing={chevron} />;
}

export function EntryList(props: EntryListProps): ReactElement {
  const { lines, hasMore, onEndReached, header, empty, wholeNotes } = props;
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const arriving = useIsArriving();

  function draw({ item: line, index }: { item: Line; index: number }): ReactElement {
    const isFirst = lines?.[index - 1]?.group !== line.group;
    const isLast = lines?.[index + 1]?.group !== line.group;
    const isInFold = 'item' in line && line.isInFold && !isCrowded;
    return (
      <>
        {isFirst && !!line.group && <SectionLabel label={line.group} />}
        <View
          style={[styles.line, isFirst && styles.first, isLast && styles.last, isInFold && styles.inFold]}
        >
          {'fold' in line ? (
            <FoldRow {...line.fold} {...(isCrowded && { detail: '' })} />
          ) : (
            <EntryRow bare item={line.item} when={line.when} wholeNote={wholeNotes} />
          )}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={lines}
      renderItem={draw}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      // The web takes any scroll for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListHeaderComponent={header}
      ListEmptyComponent={lines && !arriving ? empty : <Skeleton rows={5} height={56} />}
      ListFooterComponent={
        hasMore && lines?.length ? (
          <View style={styles.more}>
            <Skeleton height={56} />
          </View>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { ...SCREEN_CONTENT, paddingTop: 0, paddingBottom: SPACE.xl },
  line: {
    paddingVertical: 5,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    marginTop: 6,
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.row,
    borderTopRightRadius: RADIUS.row,
  },
  last: { borderBottomLeftRadius: RADIUS.row, borderBottomRightRadius: RADIUS.row },
  inFold: { paddingLeft: SPACE.xl, borderTopWidth: 0 },
  more: { paddingTop: SPACE.md },
}));
