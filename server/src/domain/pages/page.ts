import type { FastifyReply } from 'fastify';
import { markup, Markup } from './markup';
import { baseStyle } from './style';

export const SITE_NAME = 'Food Discovery';

const CONTENT_POLICY =
  "default-src 'none'; img-src 'self' data:; font-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

export interface WebPage {
  title: string;
  /** What a chat shows of the link. Both addresses are absolute. */
  preview?: { description: string; url: string; image: string };
  /** CSS of our own, after the shared rules. */
  style?: string;
  body: Markup;
}

function previewTags({ title, preview }: WebPage): Markup | undefined {
  return (
    preview &&
    markup`<meta name="description" content="${preview.description}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${SITE_NAME}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${preview.description}">
<meta property="og:url" content="${preview.url}">
<meta property="og:image" content="${preview.image}">
<meta name="twitter:card" content="summary_large_image">`
  );
}

/** Sends a page that runs no script, and that no search engine or cache keeps. */
export function sendPage(reply: FastifyReply, page: WebPage): FastifyReply {
  const { source } = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<title>${page.title} · ${SITE_NAME}</title>
${previewTags(page)}
<link rel="icon" href="/favicon.ico">
<style>${new Markup(baseStyle() + (page.style ?? ''))}</style>
</head>
<body>${page.body}</body>
</html>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': 'no-store',
      'content-security-policy': CONTENT_POLICY,
      'x-robots-tag': 'noindex, nofollow',
    })
    .send(source);
}

/** The same for whatever is withdrawn, hidden or never was, so that they cannot be told apart. */
export function sendGonePage(reply: FastifyReply): FastifyReply {
  const title = 'This page is not available';
  const body = markup`<header><p class="caption">${SITE_NAME}</p><h1>${title}</h1></header>
<main><p class="card">Its link may have been withdrawn, or cut short on its way to you. Ask whoever sent it for a new one.</p></main>
<footer><a class="button" href="/">Open ${SITE_NAME}</a></footer>`;
  return sendPage(reply.code(404), { title, body });
}
