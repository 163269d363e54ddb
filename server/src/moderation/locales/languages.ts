import { ja } from './ja';
import { zh } from './zh';

export const STRINGS = { zh, ja } as const;

export type Language = keyof typeof STRINGS;

export function isLanguage(value: unknown): value is Language {
  return value === 'zh' || value === 'ja';
}
