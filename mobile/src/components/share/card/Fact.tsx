import type { CardFact, PhoneNumber } from '@symptom-diary/core/card';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/toast';
import { textSize } from '@/constants/fonts';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';

function call({ link, written }: PhoneNumber): void {
  // iOS also rejects when the user cancels its own question, so this is no fault to log.
  Linking.openURL(link).catch(() => showToast({ message: `No call was made to ${written}.`, failed: true }));
}

export function Fact({ fact: { topic, label, lines } }: { fact: CardFact }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.fact}>
      <Text role="heading" aria-level={3} variant="overline" tone="gold">
        {label}
      </Text>
      {lines.map(({ lead, detail, ago, numbers = [] }, index) => (
        <Inline key={index}>
          <View accessible style={styles.words}>
            {!!lead && <Text variant={topic === 'count' ? 'title' : 'strong'}>{lead}</Text>}
            {!!detail && <Text>{ago ? `${detail} (${ago})` : detail}</Text>}
          </View>
          {numbers.map((number, place) => (
            <Button
              key={place}
              compact
              variant="secondary"
              icon="call-outline"
              label={numbers.length > 1 ? `Call ${number.written}` : 'Call'}
              aria-label={`Call ${number.written}, ${lead ?? label}`}
              onPress={() => call(number)}
            />
          ))}
        </Inline>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: { gap: SPACE.xs, paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { minWidth: 0, maxWidth: '100%', flexGrow: 1, flexShrink: 1, flexBasis: textSize(160) },
}));
