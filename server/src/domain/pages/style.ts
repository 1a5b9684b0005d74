import { existsSync, readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { colors, darkColors } from '@food/core';
import { packageFile } from '../../paths';

const FACES = [
  { file: 'Epilogue_700Bold', family: 'Heading', weight: 700 },
  { file: 'BeVietnamPro_400Regular', family: 'Body', weight: 400 },
  { file: 'BeVietnamPro_600SemiBold', family: 'Body', weight: 600 },
];

/** The web build's own font files, which the app then finds in the browser's cache. */
function fontFaces(): string {
  const folder = packageFile('dist/web/assets');
  const files = existsSync(folder)
    ? readdirSync(folder, { recursive: true, encoding: 'utf8' })
    : [];
  return FACES.flatMap(({ file, family, weight }) => {
    const path = files.find((name) => name.includes(file) && /\.(ttf|woff2)$/.test(name));
    if (!path) return [];
    const source = `url("/assets/${encodeURI(path.replaceAll(sep, '/'))}")`;
    return `@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:${source}}`;
  }).join('');
}

function variables(tokens: Record<string, string>): string {
  const declared = Object.entries(tokens).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declared.join(';')}}`;
}

const RULES = `
*{box-sizing:border-box;margin:0}
html{color-scheme:light dark;background:var(--page);scroll-padding-bottom:6rem}
body{display:flex;flex-direction:column;max-width:560px;min-height:100dvh;margin:auto;
  color:var(--ink-body);font:.875rem/1.43 Body,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2{color:var(--ink);font:700 1rem/1.375 Heading,system-ui,sans-serif}
h1{font-size:1.625rem;line-height:1.25}
b{color:var(--ink);font-weight:600}
a{color:var(--brand);font-weight:600}
a:active{opacity:.7}
:focus-visible{outline:2px solid var(--brand);outline-offset:2px}
header{display:grid;gap:10px;padding:28px 20px 20px;background:linear-gradient(135deg,var(--mint),var(--peach))}
main{flex:1;display:flex;flex-direction:column;gap:12px;padding:12px 16px}
.caption{color:var(--ink-muted);font-size:.75rem}
.card{display:grid;gap:10px;padding:12px;border-radius:20px;background:var(--card);box-shadow:0 2px 8px #191c1c12}
.row{display:flex;align-items:center;gap:10px}
.grow{flex:1;min-width:0}
.links{display:flex;flex-wrap:wrap;justify-content:center;column-gap:20px}
.links a{display:flex;align-items:center;min-height:44px}
footer{position:sticky;bottom:0;padding:12px 16px max(12px,env(safe-area-inset-bottom));
  border-top:1px solid var(--line);background:var(--card)}
.button{display:flex;align-items:center;justify-content:center;min-height:52px;padding:8px 16px;border-radius:16px;
  background:var(--brand);color:var(--card);font-size:1rem;text-align:center;text-decoration:none}
@media print{footer{display:none}}`;

let style: string | undefined;

/** The tokens as `var(--name)`, and the rules that every page shares. */
export function baseStyle(): string {
  style ??= `${fontFaces()}${variables(colors)}
@media screen and (prefers-color-scheme:dark){${variables(darkColors)}}${RULES}`;
  return style;
}
