import type { Person } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';

interface Props {
  person: Pick<Person, 'displayName' | 'avatarPath'>;
  size?: number;
}

function initialOf(name: string): string {
  return /[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0].toUpperCase() ?? '@';
}

export function Avatar({ person, size = 40 }: Props): ReactElement {
  const box = { width: size, height: size };
  if (person.avatarPath) {
    return (
      <Photo
        path={person.avatarPath}
        size="thumb"
        icon="user"
        className="rounded-full"
        style={box}
      />
    );
  }
  return (
    <View aria-hidden className="items-center justify-center rounded-full bg-peach" style={box}>
      <Text
        variant="name"
        tone="ember-deep"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initialOf(person.displayName)}
      </Text>
    </View>
  );
}
