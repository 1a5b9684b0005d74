import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

/** Many desktop browsers have no share sheet; there the link is copied. */
export async function shareLink(text: string, url: string): Promise<void> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ text, url });
    } else {
      await navigator.clipboard.writeText(url);
      showToast(t('profile.share.copied'));
    }
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) showToast(t('profile.share.failed', { link: url }));
  }
}
