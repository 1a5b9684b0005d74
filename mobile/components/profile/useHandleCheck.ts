import { api, handle as handleField, TEXT_LIMITS } from '@food/core';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useSettled } from '@/lib/useSettled';
import { useSession } from '@/stores/session';

/** What to say beneath a handle field. Nothing is called wrong until the typing pauses. */
export function useHandleCheck(text: string): { error?: string; hint?: string } {
  const settled = useSettled(text);
  const me = useSession((session) => session.me);
  const { data: handle = '', error } = handleField.safeParse(text);
  const paused = settled === text;
  const worthAsking = handle !== '' && handle.toLowerCase() !== me?.handle.toLowerCase();
  const check = useRead(
    api.checkHandle,
    { query: { handle, userId: me?.id } },
    { enabled: worthAsking && paused },
  );

  if (error && paused && text.trim().length >= TEXT_LIMITS.handle.min) {
    return { error: error.issues[0]?.message };
  }
  // If the check fails, saving gives the verdict.
  if (!worthAsking || check.error) return { hint: t('profile.handle.rule', TEXT_LIMITS.handle) };
  if (!check.data) return { hint: t('profile.handle.checking') };
  return check.data.available
    ? { hint: t('profile.handle.available', { handle }) }
    : { error: t('profile.handle.taken') };
}
