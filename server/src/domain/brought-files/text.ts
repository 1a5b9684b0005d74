import { invalid, type Refusal } from '../../http/refusal';

const UTF8 = new TextDecoder('utf-8', { fatal: true });

export function unreadable(message: string): Refusal {
  return invalid({ file: message });
}

/** The text of a file that someone brought, without its byte-order mark. */
export function textOf(bytes: Uint8Array): string {
  try {
    return UTF8.decode(bytes).replaceAll('\0', '');
  } catch {
    throw unreadable(
      'This file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”, or paste its lines.',
    );
  }
}
