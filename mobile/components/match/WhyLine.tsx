import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

interface Props {
  title: string;
  detail: string;
  /** `false` for a step that adds nothing. Left out while the sum is not shown. */
  figure?: string | false;
}

/** One reason for a match, or one line of its sum. */
export function WhyLine({ title, detail, figure }: Props): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {figure !== undefined && (
        <Text variant="figure" aria-hidden={!figure}>
          {figure || '–'}
        </Text>
      )}
    </View>
  );
}

/** The plain reasons come first, and the arithmetic when it is asked for. */
export function SumToggle({
  shown,
  onChange,
}: {
  shown: boolean;
  onChange: (shown: boolean) => void;
}): ReactElement {
  return (
    <LinkButton
      icon={shown ? 'chevron-up' : 'chevron-down'}
      label={t(shown ? 'match.why.hideSum' : 'match.why.showSum')}
      aria-expanded={shown}
      onPress={() => onChange(!shown)}
      className="-my-1 self-start"
    />
  );
}
