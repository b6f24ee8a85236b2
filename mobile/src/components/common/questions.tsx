// Questions in the app's own dialog, because `Alert` does nothing in a browser.
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { accountStore } from '@/stores/accountStore';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';

interface Question<Value> {
  title: string;
  message?: string;
  choices: { label: string; value: Value; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  answer: (value: unknown) => void;
}

const useQuestion = accountStore<{ open?: OpenQuestion }>(() => ({ open: undefined }));

/** Resolves with the chosen value, or with undefined if the dialog is dismissed. */
export function choose<const Value>(question: Question<Value>): Promise<Value | undefined> {
  Keyboard.dismiss();
  useQuestion.getState().open?.answer(undefined);
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      useQuestion.setState({ open: undefined });
      resolve(value as Value | undefined);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

interface Confirmation extends Omit<Question<true>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const variant = destructive ? 'danger' : 'primary';
  return (await choose({ ...question, choices: [{ label: confirmLabel, value: true, variant }] })) ?? false;
}

export function QuestionHost(): ReactElement | null {
  const open = useQuestion((state) => state.open);
  if (!open) return null;
  const dismiss = (): void => open.answer(undefined);
  return (
    <Dialog title={open.title} message={open.message} onClose={dismiss}>
      {open.choices.map(({ label, value, variant = 'secondary' }) => (
        <Button key={label} label={label} variant={variant} onPress={() => open.answer(value)} />
      ))}
      <Button compact variant="plain" label={open.cancelLabel ?? 'Cancel'} onPress={dismiss} />
    </Dialog>
  );
}
