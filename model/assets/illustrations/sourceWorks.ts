import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { SourceWork } from 'app/domain/illustration';
import { obtainPinnedFile } from '../pinnedFiles';
import { readTable } from '../tables';

/** A Markdown link whose URL may hold one level of parentheses. */
const LINK_PATTERN = /\[([^\]]+)\]\((?:[^()\s]|\([^()\s]*\))+\)/g;

/** Returns the paragraph of `attributionMarkdown` that starts with `**<sourceWorkId>** - `, as plain text. */
function extractAttribution(attributionMarkdown: string, sourceWorkId: string): string {
  const prefix = `**${sourceWorkId}** - `;
  const paragraph = attributionMarkdown.split('\n\n').find((candidate) => candidate.startsWith(prefix));
  if (!paragraph) throw new Error(`ATTRIBUTION.md has no entry for sourceWorkId "${sourceWorkId}"`);
  const text = paragraph
    .slice(prefix.length)
    .replace(LINK_PATTERN, '$1')
    .replaceAll('*', '')
    .replace(/\s+/g, ' ')
    .trim();
  return text[0].toUpperCase() + text.slice(1);
}

export async function readSourceWorks(): Promise<SourceWork[]> {
  const markdown = await readFile(await obtainPinnedFile('fugleramme/ATTRIBUTION.md'), 'utf8');
  const text = z.string().min(1);
  return readTable('source-works.csv', z.object({ id: text, artist: text, title: text })).map((row) => ({
    ...row,
    attribution: extractAttribution(markdown, row.id),
  }));
}
