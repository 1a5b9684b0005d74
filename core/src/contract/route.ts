import type { z } from 'zod';

/** `diner` is anyone who is signed in. */
export type Access = 'public' | 'diner' | 'moderator';

/** A file, or pasted text, that is a request's whole body. */
export interface FileBody {
  description: string;
  maxBytes: number;
}

export const FILE_TYPE = 'application/octet-stream';

export function fileTooLarge({ maxBytes }: FileBody): string {
  return `This file is too large. The limit is ${Math.round(maxBytes / 2 ** 20)} MB.`;
}

/** One declaration gives the server its validation, the app its types, and OpenAPI its text. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/v1`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `diner` unless stated. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a body beyond the usual 256 KB. */
  maxBodyBytes?: number;
  /** In place of `body`. */
  file?: FileBody;
  /** Fields that it does not name are never sent. */
  response: z.ZodType;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type Part = 'params' | 'query' | 'body';

/** What a handler receives, after validation. */
export type Parsed<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> } & {
  [P in 'file' & keyof R]: Uint8Array;
};

/** What a client sends. A part with no required field may be left out. */
export type Sent<R extends Route> = {
  [P in Part & keyof R as object extends z.input<R[P]> ? never : P]: z.input<R[P]>;
} & {
  [P in Part & keyof R as object extends z.input<R[P]> ? P : never]?: z.input<R[P]>;
} & { [P in 'file' & keyof R]: Uint8Array | string };

export type Answer<R extends Route> = z.output<R['response']>;

/** The route's path with its parameters filled in and escaped. */
export function pathOf(declaration: Route, params: Readonly<Record<string, unknown>> = {}): string {
  return declaration.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
