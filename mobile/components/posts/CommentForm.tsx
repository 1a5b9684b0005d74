import { api, TEXT_LIMITS, textLength } from '@food/core';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { Button, Field, LeaveGuard } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

/** The counter would crowd the keyboard, so it appears only near the limit. */
const COUNTED_FROM = TEXT_LIMITS.comment.max - 60;
const HEIGHT = { least: 48, most: 96 };

interface Props {
  postId: string;
  onSent: () => void;
  fieldRef: Ref<TextInput>;
}

export function CommentForm({ postId, onSent, fieldRef }: Props): ReactElement {
  const [text, setText] = useState('');
  const add = useWrite(api.addComment, { errors: 'form' });
  const length = textLength(text);

  const send = async (): Promise<void> => {
    const { ok } = await add.run({ params: { id: postId }, body: { text } });
    if (!ok) return;
    // What was typed while it was on its way stays.
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    onSent();
  };

  return (
    <View className="flex-row items-start gap-2">
      <Field
        ref={fieldRef}
        hideLabel
        multiline
        // A phone's field grows with its text by itself; a browser's needs to be told its rows.
        numberOfLines={
          Platform.OS === 'web' ? (length > 28 || text.includes('\n') ? 3 : 1) : undefined
        }
        style={{ minHeight: HEIGHT.least, maxHeight: HEIGHT.most }}
        label={t('posts.comments.field')}
        placeholder={t('posts.comments.placeholder')}
        value={text}
        onChangeText={(typed) => {
          add.reset();
          setText(typed);
        }}
        limit={length >= COUNTED_FROM ? TEXT_LIMITS.comment : undefined}
        error={add.error?.message}
        className="flex-1"
      />
      <Button
        label={t('posts.comments.send')}
        busy={add.pending}
        disabled={length === 0}
        onPress={() => void send()}
      />
      <LeaveGuard when={length > 0} />
    </View>
  );
}
