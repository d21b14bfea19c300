import { useState } from 'react';

type Editor<T> = {
  open: boolean;
  /** What is being edited; undefined for a new one. */
  item: T | undefined;
  /** New on each opening, so that a form keyed by it starts afresh. */
  key: number;
  edit(item?: T): void;
  close(): void;
};

/** The state of a form sheet that adds or edits one item of a list. */
export function useEditor<T>(): Editor<T> {
  const [state, setState] = useState({ open: false, item: undefined as T | undefined, key: 0 });
  return {
    ...state,
    edit: (item) => setState(({ key }) => ({ open: true, item, key: key + 1 })),
    close: () => setState((current) => ({ ...current, open: false })),
  };
}
