import { refusalOf } from '@/lib/api/error';

/** Time for a browser that asks before it downloads. */
const LINK_LIFE_MS = 60_000;

export function saveFile(name: string, mimeType: string, content: BlobPart): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return Promise.resolve();
}

export async function saveDownload(
  name: string,
  mimeType: string,
  url: string,
  headers: Record<string, string>,
): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw refusalOf(response.status, await response.json().catch(() => null));
  await saveFile(name, mimeType, await response.blob());
}

/** A browser keeps no copy of its own. */
export function eraseSavedFiles(): Promise<void> {
  return Promise.resolve();
}
