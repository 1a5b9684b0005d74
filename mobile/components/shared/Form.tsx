import { useMemo, useState, type ReactElement } from 'react';
import { Notice } from './Tag';
import { useAnnouncement } from './useAnnouncement';

/** Why a form was not saved, by the route's schema or by the server. */
interface Refusal {
  message: string;
  fields: Record<string, string>;
}

type TextKey<Values> = {
  [Key in keyof Values]: Values[Key] extends string ? Key : never;
}[keyof Values];

interface FieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  /** What is wrong, where no field of the form can show it. */
  problem: string | undefined;
  set: <Key extends keyof Values>(key: Key, value: Values[Key]) => void;
  errorOf: (key: keyof Values & string) => string | undefined;
  field: (key: TextKey<Values> & string) => FieldBinding;
}

/**
 * A form over a stored record. Untouched fields follow `stored`, so a cached answer that a fresh one
 * replaces is not saved back.
 */
export function useEditForm<Values extends object>(
  stored: Values,
  refusal?: Refusal | null,
): Form<Values> {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const values = useMemo(() => ({ ...stored, ...edits }), [stored, edits]);
  const [editedAfter, setEditedAfter] = useState<Partial<Record<keyof Values, Refusal | null>>>({});

  const set = (key: keyof Values, value: unknown): void => {
    setEdits((current) => ({ ...current, [key]: value }));
    setEditedAfter((current) => ({ ...current, [key]: refusal }));
  };
  const errorOf: Form<Values>['errorOf'] = (key) =>
    editedAfter[key] === refusal ? undefined : refusal?.fields[key];

  const faults = Object.entries(refusal?.fields ?? {});
  return {
    values,
    dirty: JSON.stringify(values) !== JSON.stringify(stored),
    problem: faults.length > 0 ? faults.find(([key]) => !(key in values))?.[1] : refusal?.message,
    set,
    errorOf,
    field: (key) => ({
      value: String(values[key]),
      onChangeText: (text) => set(key, text),
      error: errorOf(key),
    }),
  };
}

/** Holds a form's values, and shows each error of `refusal` until its field is edited. */
export function useForm<Values extends object>(
  initial: Values,
  refusal?: Refusal | null,
): Form<Values> {
  const [first] = useState(initial);
  return useEditForm(first, refusal);
}

export function FormProblem({ form }: { form: { problem?: string } }): ReactElement | null {
  useAnnouncement(form.problem);
  if (!form.problem) return null;
  return (
    <Notice tone="danger" icon="alert-circle">
      {form.problem}
    </Notice>
  );
}
