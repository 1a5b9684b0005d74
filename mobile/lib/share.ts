import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android's takes text alone, so there the link goes inside it. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share(
    Platform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` },
  );
}
