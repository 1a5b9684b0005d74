import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';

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
    <pattern id="cloth" width="96" height="96" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${12 + variant * 7})">
      <rect width="96" height="96" fill="${cloth}"/>
      <path d="M0 0h48v96H0zM0 0h96v48H0z" fill="${check}" opacity=".5"/>
    </pattern>
    <rect width="800" height="600" fill="url(#cloth)"/>
    <circle cx="408" cy="312" r="212" opacity=".12"/>
    <circle cx="400" cy="300" r="210" fill="#FFFDF8"/>
    <circle cx="400" cy="300" r="176" fill="none" stroke="#EFE9DC" stroke-width="5"/>
    <svg x="270" y="170" width="260" height="260" viewBox="0 0 32 32">${icon}</svg>
  </svg>`;
}

/** Resolves to a function that draws a Fluent Emoji (MIT) on a plate, as a JPEG. */
export async function openIllustrator(): Promise<(name: string) => Promise<Buffer>> {
  const file = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji-flat/icons.json');
  const { icons } = JSON.parse(await readFile(file, 'utf8')) as IconSet;
  return (name) => {
    const icon = icons[name];
    if (!icon) throw new Error(`There is no picture named ${name}`);
    return sharp(Buffer.from(scene(icon.body, name.length)))
      .jpeg({ quality: 92 })
      .toBuffer();
  };
}
