import { fileTooLarge, type FileBody } from '@food/core';
import { getDocumentAsync } from 'expo-document-picker';
import { fileBytes } from './fileBytes';
import { t } from './i18n';

export type ChosenFile = { name: string; bytes: Uint8Array } | { problem: string };

/**
 * Asks for a file to send as a route's body; null if none is chosen. Any type is offered, since
 * phones disagree on the types of CSV and JSON files.
 */
export async function chooseFile(limit: FileBody): Promise<ChosenFile | null> {
  try {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return null;
    if ((file.size ?? 0) > limit.maxBytes) return { problem: fileTooLarge(limit) };
    return { name: file.name, bytes: await fileBytes(file.uri) };
  } catch {
    return { problem: t('owners.claim.unreadable') };
  }
}
