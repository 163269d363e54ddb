export const MODERATION_PATH = '/moderation';

/** The pages that the navigation bar links to. Each is served at `MODERATION_PATH/<section>`. */
export const SECTIONS = ['pending', 'reports', 'published', 'audit-log'] as const;

export type Section = (typeof SECTIONS)[number];

export function buildPath(relativePath: string, query?: Record<string, string>): string {
  const path = `${MODERATION_PATH}/${relativePath}`;
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}
