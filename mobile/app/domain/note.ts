import { countCharacters, isBlank } from '@songbough/contract';

export const MAX_NOTE_LENGTH = 2000;

const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Not `trimStart`, which would remove the ideographic spaces that indent a Chinese or Japanese paragraph. */
const LEADING_ASCII_WHITESPACE = /^[ \t\n]+/;

/**
 * Returns `text` as it is stored: trimmed, empty when blank, with LF line breaks, and without the code units
 * that do not survive SQLite's UTF-8 C strings (NUL and lone surrogates).
 */
export function normalizeNote(text: string): string {
  const note = text.replaceAll('\0', '').replace(/\r\n?/g, '\n').replace(LONE_SURROGATES, '\ufffd');
  return isBlank(note) ? '' : note.replace(LEADING_ASCII_WHITESPACE, '').trimEnd();
}

/**
 * Returns how many characters `editedNote` must lose before it can replace `savedNote`.
 * A note that an import has joined past the limit can be shortened but not lengthened.
 */
export function countExcessCharacters(editedNote: string, savedNote: string): number {
  const maxLength = Math.max(MAX_NOTE_LENGTH, countCharacters(savedNote));
  return Math.max(0, countCharacters(editedNote) - maxLength);
}

/** Returns the paragraphs (lines) of `note` that `baseNote` does not have, with the blank lines between them. */
export function extractNewParagraphs(note: string, baseNote: string): string {
  const baseParagraphs = new Set(baseNote.split('\n').map((line) => line.trim()));
  return note
    .split('\n')
    .filter((line) => line.trim() === '' || !baseParagraphs.has(line.trim()))
    .join('\n')
    .replace(/^\s*\n/, '')
    .trimEnd();
}

/** Appends to `localNote` the paragraphs of `importedNote` that it does not have. Nothing is truncated. */
export function joinNotes(localNote: string, importedNote: string): string {
  if (localNote === '' || localNote === importedNote) return importedNote;

  const newParagraphs = extractNewParagraphs(importedNote, localNote);
  return newParagraphs === '' ? localNote : `${localNote}\n\n${newParagraphs}`;
}
