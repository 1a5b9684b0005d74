import { textLength } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { LinkButton } from './Button';
import { Text } from './Text';

const FOLDED_LINES = 4;
const LONG_TEXT = 300;

/** Text that starts folded when it is long. */
export function FoldedText({ text }: { text: string }): ReactElement {
  // A list reuses its rows, so the state names the text that it is about.
  const [opened, setOpened] = useState<string | null>(null);
  const open = opened === text;
  const long = textLength(text) > LONG_TEXT || text.split('\n').length > FOLDED_LINES + 1;
  return (
    <View>
      <Text numberOfLines={long && !open ? FOLDED_LINES : undefined}>{text}</Text>
      {long && (
        <LinkButton
          label={t(open ? 'reviews.less' : 'reviews.more')}
          aria-expanded={open}
          onPress={() => setOpened(open ? null : text)}
          className="-my-2 self-start"
        />
      )}
    </View>
  );
}
