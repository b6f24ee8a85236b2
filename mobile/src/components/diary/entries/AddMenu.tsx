import { ENTRY_COLLECTIONS } from '@symptom-diary/core/entries';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { IconButton } from '@/components/common/Button';
import { Overlay } from '@/components/common/Dialog';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { addEntry, ENTRY_KINDS } from './kinds';
import { RiseIn } from './RiseIn';

const TITLE = 'Add to your diary';

export function AddMenu({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <View
        style={[styles.place, { paddingTop: insets.top + SPACE.md, paddingBottom: insets.bottom + SPACE.md }]}
      >
        <RiseIn style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.head}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {TITLE}
            </Text>
            <IconButton icon="close" label="Close" tone="quiet" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.choices}>
            {ENTRY_COLLECTIONS.map((collection, index) => (
              <RiseIn key={collection} step={index + 1}>
                <Row
                  bare
                  kind={collection}
                  title={ENTRY_KINDS[collection].name}
                  onPress={() => {
                    onClose();
                    addEntry(collection);
                  }}
                />
              </RiseIn>
            ))}
          </ScrollView>
        </RiseIn>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    ...COLUMN,
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: 20 },
  title: { flex: 1 },
  choices: { gap: 10, padding: 20, paddingTop: 0 },
}));
