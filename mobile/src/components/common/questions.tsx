// Questions in the app's own dialog, because `Alert` does nothing in a browser.
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { accountStore } from '@/stores/accountStore';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

export interface Question<Value> {
  title: string;
  message?: string;
  /** Stands out, and is announced if it comes while the dialog is open. */
  warning?: string;
  /** `key` tells apart choices whose labels may be the same. */
  choices: { label: string; value: Value; variant?: ButtonVariant; key?: string }[];
  cancelLabel?: string;
}

/** Fixed words, or a hook that keeps them current for as long as the dialog is open. */
type Live<Content> = Content | (() => Content);

interface OpenQuestion {
  id: number;
  useContent: () => Question<unknown>;
  answer: (value: unknown) => void;
}

const useQuestion = accountStore<{ open?: OpenQuestion }>(() => ({ open: undefined }));
let asked = 0;

function asHook<Content extends object>(content: Live<Content>): () => Content {
  return typeof content === 'function' ? content : () => content;
}

/** Resolves with the chosen value, or with undefined if the dialog is dismissed. */
export function choose<const Value>(question: Live<Question<Value>>): Promise<Value | undefined> {
  Keyboard.dismiss();
  useQuestion.getState().open?.answer(undefined);
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      useQuestion.setState({ open: undefined });
      resolve(value as Value | undefined);
    };
    useQuestion.setState({ open: { id: asked++, useContent: asHook(question), answer } });
  });
}

export interface Confirmation extends Omit<Question<true>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm(confirmation: Live<Confirmation>): Promise<boolean> {
  const useConfirmation = asHook(confirmation);
  const isSure = await choose(function useContent(): Question<true> {
    const { confirmLabel, destructive, ...question } = useConfirmation();
    const variant = destructive ? 'danger' : 'primary';
    return { ...question, choices: [{ label: confirmLabel, value: true, variant }] };
  });
  return isSure ?? false;
}

function QuestionDialog({ useContent, answer }: OpenQuestion): ReactElement {
  const { title, message, warning, choices, cancelLabel = 'Cancel' } = useContent();
  const dismiss = (): void => answer(undefined);
  return (
    <Dialog title={title} message={message} onClose={dismiss}>
      {!!warning && <Notice tone="danger" message={warning} />}
      {choices.map(({ label, key = label, value, variant = 'secondary' }) => (
        <Button key={key} label={label} variant={variant} onPress={() => answer(value)} />
      ))}
      <Button compact variant="plain" label={cancelLabel} onPress={dismiss} />
    </Dialog>
  );
}

export function QuestionHost(): ReactElement | null {
  const open = useQuestion((state) => state.open);
  // The key gives each question's hooks a component of their own.
  return open ? <QuestionDialog key={open.id} {...open} /> : null;
}
