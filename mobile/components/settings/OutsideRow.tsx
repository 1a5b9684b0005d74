import type { ComponentProps, ReactElement } from 'react';
import { Icon, ListRow } from '@/components/shared';
import { openOutside } from '@/lib/openOutside';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'title' | 'hint'> {
  address: string;
}

/** A row that leads out of the app. */
export function OutsideRow({ address, ...row }: Props): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={<Icon name="external-link" size={18} tone="ink-muted" />}
      onPress={() => openOutside(address)}
    />
  );
}
