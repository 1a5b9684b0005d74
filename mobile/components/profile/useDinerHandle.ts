import { useState } from 'react';
import { useMe } from '@/stores/session';

/** The handle from a link. One's own is known in any case, and followed when it is changed. */
export function useDinerHandle(linked: string): string {
  const { handle } = useMe();
  const [handleAtOpening] = useState(handle);
  const given = linked.replace(/^@/, '');
  const own = [handle, handleAtOpening].some((mine) => mine.toLowerCase() === given.toLowerCase());
  return own ? handle : given;
}
