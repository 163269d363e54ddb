import { z } from 'zod';
import type { Card } from 'app/domain/card';
import { normalizeNote } from 'app/domain/note';
import { getLocalDate } from 'app/domain/timestamp';

// Expo installs this global in Hermes, but only the DOM library, which the app omits, declares it.
declare const TextDecoder: new (
  label: 'utf-8',
  options: { fatal: boolean },
) => { decode: (bytes: Uint8Array) => string };

const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 64;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_SIZE_MB * 1024 ** 2;

export type BackupCard = Pick<
  Card,
  'speciesId' | 'firstConfirmedAt' | 'confirmCount' | 'note' | 'gardenPage' | 'slot'
>;

interface Backup {
  readonly formatVersion: number;
  readonly exportedAt: string;
  readonly cards: readonly BackupCard[];
}

type BackupRefusal =
  | { readonly kind: 'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' | 'malformedJson' | 'notBackup' }
  | { readonly kind: 'newerVersion'; readonly formatVersion: number }
  | { readonly kind: 'invalidHeader'; readonly field: string }
  /** `cardNumber` is one-based. */
  | { readonly kind: 'invalidCard'; readonly cardNumber: number; readonly field: keyof BackupCard };

export class BackupRefusedError extends Error {
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal, options?: ErrorOptions) {
    super(`Backup file refused: ${JSON.stringify(refusal)}`, options);
    this.name = 'BackupRefusedError';
    this.refusal = refusal;
  }
}

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** Also reads a space for the `T` and an offset without its colon, as other tools write them. */
const timestampSchema = z
  .string()
  .transform((text) =>
    text
      .trim()
      .replace(' ', 'T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true }));

const cardSchema = z.object({
  speciesId: z.string().trim().min(1),
  firstConfirmedAt: timestampSchema,
  confirmCount: z.int32().min(1),
  note: z.string().transform(normalizeNote),
  // A position outside the garden is not an error: the merge assigns a free one.
  gardenPage: z.number(),
  slot: z.number(),
});

const backupSchema = versionSchema.extend({ exportedAt: z.string(), cards: z.array(cardSchema) });

export function serializeBackup(cards: readonly BackupCard[], exportedAt: string): string {
  const backup: Backup = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    cards: cards.map(({ speciesId, firstConfirmedAt, confirmCount, note, gardenPage, slot }) => ({
      speciesId,
      firstConfirmedAt,
      confirmCount,
      note,
      gardenPage,
      slot,
    })),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

export function getBackupFileName(exportedAt: string): string {
  return `songbough-backup-${getLocalDate(exportedAt)}.json`;
}

function decodeText(bytes: Uint8Array): string {
  try {
    // Drops a byte-order mark. `fatal` keeps a GBK or Shift_JIS file from being imported with garbled notes.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupRefusedError({ kind: 'notUtf8' }, { cause });
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupRefusedError({ kind: 'empty' });
  try {
    return JSON.parse(text);
  } catch (cause) {
    const resemblesBackup = text.trimStart().startsWith('{') || text.includes('"formatVersion"');
    throw new BackupRefusedError({ kind: resemblesBackup ? 'malformedJson' : 'notBackup' }, { cause });
  }
}

function classifySchemaError(json: unknown, error: z.ZodError): BackupRefusal {
  const hasBackupKeys =
    typeof json === 'object' && json !== null && 'formatVersion' in json && 'cards' in json;
  if (!hasBackupKeys) return { kind: 'notBackup' };

  const [headerField, cardIndex, cardField] = error.issues[0].path;
  if (typeof cardIndex !== 'number') return { kind: 'invalidHeader', field: String(headerField) };
  // A card that is not an object has no field in its issue path.
  const field = cardSchema.keyof().catch('speciesId').parse(cardField);
  return { kind: 'invalidCard', cardNumber: cardIndex + 1, field };
}

/** Validates a whole backup file. Throws `BackupRefusedError` with the first problem. */
export function parseBackup(bytes: Uint8Array): Backup {
  if (bytes.byteLength > MAX_BACKUP_BYTE_COUNT) throw new BackupRefusedError({ kind: 'tooLarge' });
  const json = parseJson(decodeText(bytes));

  // The version comes first, because a newer format may have any other shape.
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion !== undefined && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupRefusedError({ kind: 'newerVersion', formatVersion });
  }

  const result = backupSchema.safeParse(json);
  if (!result.success) {
    throw new BackupRefusedError(classifySchemaError(json, result.error), { cause: result.error });
  }
  return result.data;
}
