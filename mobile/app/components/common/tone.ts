import type { ColorName } from 'app/theme/palette';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Readonly<
  Record<Tone, { readonly content: ColorName; readonly background: ColorName }>
> = {
  neutral: { content: 'secondaryText', background: 'fill' },
  info: { content: 'accent', background: 'accentFill' },
  success: { content: 'success', background: 'successFill' },
  warning: { content: 'warning', background: 'warningFill' },
  danger: { content: 'danger', background: 'dangerFill' },
};
