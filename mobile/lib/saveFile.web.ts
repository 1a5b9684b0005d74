/** Time for a browser that asks before it downloads. */
const LINK_LIFE_MS = 60_000;

export function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return Promise.resolve();
}

/** A browser keeps no copy of its own. */
export function eraseSavedFiles(): Promise<void> {
  return Promise.resolve();
}
