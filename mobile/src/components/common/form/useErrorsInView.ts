import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { ShownError } from '../fields/Field';

interface ErrorsInView {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  report: (shown: ShownError) => () => void;
  /** The messages that some field is showing. */
  shownMessages: string[];
}

function topWithin(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** After each attempt to save, scrolls to the first field that shows an error. */
export function useErrorsInView(attempts: number): ErrorsInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const shown = useRef(new Set<ShownError>());
  const [shownMessages, setShownMessages] = useState<string[]>([]);

  const report = useCallback((error: ShownError) => {
    const publish = (): void => setShownMessages([...shown.current].map(({ message }) => message));
    shown.current.add(error);
    publish();
    return () => {
      shown.current.delete(error);
      publish();
    };
  }, []);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || shown.current.size === 0) return;
    void Promise.all([...shown.current].map(({ view }) => topWithin(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: false }),
    );
  }, [attempts]);

  return { scrollRef, contentRef, report, shownMessages };
}
