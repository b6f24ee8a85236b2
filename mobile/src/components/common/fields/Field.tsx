import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { themedStyles } from '@/hooks/theme';
import { Text } from '../Text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface ShownError {
  message: string;
  view: View;
}

/** A field tells its form where it shows an error, and calls the result once the error has gone. */
export const ReportError = createContext<((shown: ShownError) => () => void) | undefined>(undefined);

interface FrameProps extends Pick<FieldProps<never>, 'label' | 'error' | 'hint' | 'style'> {
  children: ReactNode;
}

/** The label above a control and the error or hint below it. */
export function Field({ label, error, hint, style, children }: FrameProps): ReactElement {
  const styles = useFieldStyles();
  const report = useContext(ReportError);
  const frame = useRef<View>(null);

  useEffect(() => {
    if (error && frame.current) return report?.({ message: error, view: frame.current });
  }, [error, report]);

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  frame: { gap: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.goldText, boxShadow: `0 0 0 1px ${colors.goldText}` },
  refused: { borderColor: colors.dangerText },
  // The box shows the focus. No line height: on iOS it pushes a single line off centre.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    color: colors.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontFamily: TYPE.display.fontFamily, fontSize: TYPE.display.fontSize },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
}));
