import type { ReactElement } from 'react';
import { useNav } from '@/lib/navigation';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'onPress'> {
  label: string;
  /** The photo that is drawn inside. */
  path: string;
  /** All that belong together, which the viewer swipes through. */
  among: readonly string[];
}

/** Opens a stored photo at full size. The viewer is a screen, so its gestures load only with it. */
export function Enlarge({ path, among, ...touch }: Props): ReactElement {
  const nav = useNav();
  return (
    <Touch {...touch} onPress={() => nav.push('Photos', { paths: among.join(','), start: path })} />
  );
}
