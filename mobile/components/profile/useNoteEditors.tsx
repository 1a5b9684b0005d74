import type { Recommendation } from '@food/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { NoteEditor } from './NoteEditor';

/** The list cannot scroll to an editor before it has grown to hold it. */
const LAYOUT_MS = 120;

interface NoteEditors {
  open: (item: Recommendation) => void;
  editorOf: (item: Recommendation) => ReactElement | null;
  isUnsaved: (item: Recommendation) => boolean;
}

/** Holds what is being typed for a whole list, since a row that scrolls far away is unmounted. */
export function useNoteEditors(scrollTo: (id: string) => void): NoteEditors {
  const [typed, setTyped] = useState<Record<string, string | undefined>>({});
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const type = (id: string, text: string | undefined): void => {
    setTyped((others) => ({ ...others, [id]: text }));
    if (text === undefined) setFocusedId(null);
  };

  // At the top of the list, the editor and its buttons stay clear of the keyboard.
  const reveal = useEffectEvent(scrollTo);
  useEffect(() => {
    if (focusedId === null) return;
    const timer = setTimeout(() => reveal(focusedId), LAYOUT_MS);
    const keyboard = Keyboard.addListener('keyboardDidShow', () => reveal(focusedId));
    return () => {
      clearTimeout(timer);
      keyboard.remove();
    };
  }, [focusedId]);

  return {
    open: ({ id, note }) => {
      type(id, typed[id] ?? note);
      setFocusedId(id);
    },
    editorOf: ({ id, venue }) => {
      const text = typed[id];
      if (text === undefined) return null;
      return (
        <NoteEditor
          venueId={venue.id}
          text={text}
          onChange={(next) => type(id, next)}
          autoFocus={id === focusedId}
          onBlur={() => setFocusedId((current) => (current === id ? null : current))}
        />
      );
    },
    isUnsaved: ({ id, note }) => (typed[id] ?? note) !== note,
  };
}
