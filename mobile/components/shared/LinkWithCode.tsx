import { setStringAsync } from 'expo-clipboard';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';
import { t } from '@/lib/i18n';
import { shareLink } from '@/lib/share';
import { colors } from '@/lib/theme';
import { showToast } from '@/stores/toast';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const CODE_SIZE = 208;
/** The light margin that a scanner needs. */
const QUIET_ZONE = 24;

function NoCode(): ReactElement {
  return (
    <Text tone="ink-muted" className="text-center">
      {t('profile.share.noCode')}
    </Text>
  );
}

// On the web, the library is a script of its own, fetched when a code is first shown.
const QrCode = lazy<ComponentType<QRCodeProps>>(() =>
  import('react-native-qrcode-svg').catch(() => ({ default: NoCode })),
);

async function copy(url: string): Promise<void> {
  const copied = await setStringAsync(url).catch(() => false);
  showToast(t(copied ? 'profile.share.copied' : 'profile.share.notCopied'));
}

interface Props {
  url: string;
  /** The words that go with the link when it is shared. */
  title: string;
}

/** A link with its code to scan, Copy and Share. */
export function LinkWithCode({ url, title }: Props): ReactElement {
  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t('profile.share.code')}
        className="items-center justify-center self-center overflow-hidden rounded-control border border-line"
        style={{ width: CODE_SIZE, height: CODE_SIZE }}
      >
        <Suspense fallback={<Skeleton className="h-full w-full" />}>
          <QrCode
            value={url}
            size={CODE_SIZE}
            quietZone={QUIET_ZONE}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </Suspense>
      </View>
      <View className="rounded-control bg-field p-3">
        <Text selectable className="text-center">
          {url}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="copy"
          label={t('profile.share.copy')}
          className="grow"
          onPress={() => void copy(url)}
        />
        <Button
          icon="share"
          label={t('common.share')}
          className="grow"
          onPress={() => void shareLink(title, url)}
        />
      </View>
    </View>
  );
}
