import type { TextLimit } from '@food/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ApiError } from '@/lib/api';
import { Button } from './Button';
import { DiscardDialog, LeaveGuard } from './LeaveGuard';
import { Field } from './Field';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  field: { label: string; hint?: string; limit: TextLimit; multiline?: false };
  saved: string;
  saveLabel: string;
  write: { pending: boolean; error: ApiError | null; reset: () => void };
  /** Resolves to whether the text was saved. */
  onSave: (text: string) => Promise<boolean>;
  /** Above the field. */
  children?: ReactNode;
}

/** Edits one saved text. Closing it asks before typing is dropped. */
export function TextSheet({
  field,
  saved,
  saveLabel,
  write,
  onSave,
  children,
  ...sheet
}: Props): ReactElement {
  const [typed, setTyped] = useState<{ text: string; sent?: true }>();
  const text = typed?.text ?? saved;
  const [asking, setAsking] = useState(false);
  const unsaved = sheet.visible && !typed?.sent && text !== saved;
  const submit = async (): Promise<void> => {
    if (!(await onSave(text))) return;
    setTyped({ text, sent: true });
    sheet.onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClose={() => (unsaved ? setAsking(true) : sheet.onClose())}
      onClosed={() => {
        setTyped(undefined);
        write.reset();
      }}
      footer={<Button label={saveLabel} busy={write.pending} onPress={() => void submit()} />}
    >
      {children}
      <Field
        multiline
        autoFocus
        {...field}
        value={text}
        onChangeText={(next) => {
          write.reset();
          setTyped({ text: next });
        }}
        onSubmitEditing={field.multiline === false ? () => void submit() : undefined}
        error={write.error?.message}
      />
      {/* Inside the sheet, since iOS shows one modal over another only where it is nested. */}
      <DiscardDialog visible={asking} onClose={() => setAsking(false)} onDiscard={sheet.onClose} />
      <LeaveGuard when={unsaved} />
    </Sheet>
  );
}
