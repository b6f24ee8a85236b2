import { KIND_LOOKS } from '@symptom-diary/core/entries';
import { MOODS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { useColors, useScheme } from '@/hooks/theme';
import { answerCheckIn, type CheckInAnswer } from '@/stores/checkIn';
import { usePreferences } from '@/stores/preferences';
import { showUndoable } from '@/components/common/showUndoable';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';
import { MoodFace } from '@/components/diary/entries/MoodFace';
import { Answer } from './Answer';

const FATIGUE_LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function Question({ name, hint }: { name: string; hint?: string }): ReactElement {
  return (
    <Inline style={styles.question}>
      <Text variant="label">{name}</Text>
      <Text variant="caption" tone="quiet" aria-live="polite" style={styles.shrinks}>
        {hint}
      </Text>
    </Inline>
  );
}

export function FeelingQuestions({ today }: { today: string }): ReactElement {
  const { onFill } = useColors();
  const teal = KIND_LOOKS.wellbeing[useScheme()];
  const { isCrowded } = useTextScale();
  const half = usePreferences(({ halfCheckIn }) => (halfCheckIn?.date === today ? halfCheckIn : undefined));

  function answer(given: CheckInAnswer): void {
    answerCheckIn(today, given).then(
      (applied) => applied && showUndoable('Check-in saved', applied),
      showFailure,
    );
  }

  return (
    <>
      <Stack gap="sm">
        <Question
          name="How tired are you?"
          hint={`0 none, 10 exhausted${half?.mood ? '. Choose one to save.' : ''}`}
        />
        <Inline role="radiogroup" aria-label="How tired are you?" gap="xs">
          {FATIGUE_LEVELS.map((fatigue) => (
            <Answer
              key={fatigue}
              role="radio"
              label={`Fatigue: ${fatigue}`}
              chosen={fatigue === half?.fatigue}
              onPress={() => answer({ fatigue })}
              style={isCrowded ? styles.wideLevel : styles.level}
            >
              <Text variant="strong" tone={fatigue === half?.fatigue ? 'onFill' : 'normal'}>
                {fatigue}
              </Text>
            </Answer>
          ))}
          {/* Fills the twelfth place, so that the last row's keys are as wide as the others. */}
          <Stack style={isCrowded ? styles.wideLevel : styles.level} />
        </Inline>
      </Stack>
      <Stack gap="sm">
        <Question
          name="How is your mood?"
          hint={half?.fatigue === undefined ? undefined : 'Choose one to save.'}
        />
        <Inline role="radiogroup" aria-label="How is your mood?" gap="xs" style={styles.moods}>
          {MOODS.map((label, index) => {
            const mood = index + 1;
            const chosen = mood === half?.mood;
            return (
              <Answer
                key={label}
                role="radio"
                label={`Mood: ${label}`}
                chosen={chosen}
                onPress={() => answer({ mood })}
                style={isCrowded ? styles.moodLine : styles.mood}
              >
                <MoodFace mood={mood} size={28} color={chosen ? onFill : teal} />
                <Text variant={isCrowded ? 'label' : 'tag'} tone={chosen ? 'onFill' : 'normal'} centred>
                  {label}
                </Text>
              </Answer>
            );
          })}
        </Inline>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  question: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  level: { flexGrow: 1, flexBasis: '14%', minWidth: TOUCH_TARGET },
  wideLevel: { flexGrow: 1, flexBasis: '22%' },
  moods: { alignItems: 'stretch' },
  mood: { flex: 1, justifyContent: 'flex-start', gap: SPACE.xs, paddingVertical: SPACE.sm },
  moodLine: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
});
