import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';

interface Props {
  title: string;
  detail: string;
  /** Left out for a step that adds nothing. */
  figure?: string | false;
}

/** One line of the sum behind a match. */
export function WhyLine({ title, detail, figure }: Props): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Text variant="figure" aria-hidden={!figure}>
        {figure || '–'}
      </Text>
    </View>
  );
}
