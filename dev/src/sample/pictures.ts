import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { renderPhoto, type RenderedPhoto } from '../../../server/src/domain/media/render';

interface IconSet {
  icons: Record<string, { body: string } | undefined>;
}

const CLOTHS = [
  ['#F6C99B', '#EDB47A'],
  ['#BFE0B0', '#A5D094'],
  ['#F4BFC9', '#EBA5B4'],
  ['#B9D9E8', '#9CC7DC'],
  ['#F7E3A1', '#EFD37A'],
];

function scene(icon: string, variant: number): string {
  const [cloth, check] = CLOTHS[variant % CLOTHS.length] ?? [];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${cloth}"/>
    <g transform="rotate(${12 + variant * 7} 400 300)" stroke="${check}" stroke-opacity=".5"
      stroke-width="1200" stroke-dasharray="48">
      <path d="M-200 300h1200"/>
      <path d="M400 -300v1200"/>
    </g>
    <circle cx="408" cy="312" r="212" opacity=".12"/>
    <circle cx="400" cy="300" r="210" fill="#FFFDF8"/>
    <circle cx="400" cy="300" r="176" fill="none" stroke="#EFE9DC" stroke-width="5"/>
    <svg x="270" y="170" width="260" height="260" viewBox="0 0 32 32">${icon}</svg>
  </svg>`;
}

/** Stands for the document behind a claim. */
export const PROOF_PICTURE = 'receipt';

/** A Fluent Emoji (MIT) on a plate, by its name. */
export type Pictures = (name: string) => Promise<RenderedPhoto>;

/** Each picture is drawn once, and off the main thread. */
export async function openPictures(): Promise<Pictures> {
  const file = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji-flat/icons.json');
  const { icons } = JSON.parse(await readFile(file, 'utf8')) as IconSet;
  const drawn = new Map<string, Promise<RenderedPhoto>>();
  return (name) => {
    const icon = icons[name];
    if (!icon) throw new Error(`There is no picture named ${name}`);
    const picture =
      drawn.get(name) ??
      sharp(Buffer.from(scene(icon.body, name.length)))
        .jpeg({ quality: 92, optimiseCoding: false })
        .toBuffer()
        .then(renderPhoto);
    drawn.set(name, picture);
    return picture;
  };
}
