const light = {
  background: '#f7f7f7',
  surface: '#ffffff',
  /** The action strip, group headers, tracks and pressed rows. */
  fill: '#ebebef',
  separator: 'rgba(0, 0, 0, 0.3)',
  text: '#1c1c1e',
  secondaryText: '#616166',
  accent: '#0062cc',
  accentFill: '#e3eefb',
  success: '#1f7527',
  successFill: '#e4f3e2',
  warning: '#8a4b00',
  warningFill: '#fdf0dc',
  danger: '#c4161c',
  dangerFill: '#fce8e8',
  /** Text on a solid `accent`, `success` or `danger`. */
  onSolid: '#ffffff',
  /** Ground of every illustration. `ink`, `secondaryInk`, `vermilion` and `paperRule` are for use on it. */
  paper: '#f0ece6',
  paperRule: '#cdc2b1',
  ink: '#2b2520',
  secondaryInk: '#63584c',
  vermilion: '#a83a24',
};

export type ColorName = keyof typeof light;

export type Palette = Readonly<Record<ColorName, string>>;

const dark: Palette = {
  background: '#131315',
  surface: '#1f1f22',
  fill: '#2b2b2f',
  separator: 'rgba(255, 255, 255, 0.24)',
  text: '#f2f2f4',
  secondaryText: '#aaaab1',
  accent: '#69adff',
  accentFill: '#172b44',
  success: '#6cc774',
  successFill: '#1a301d',
  warning: '#f2b763',
  warningFill: '#382a13',
  danger: '#ff8379',
  dangerFill: '#3d1d1b',
  onSolid: '#0d0d0f',
  // Dimmed, not inverted: the plates were painted on paper, and dark plumage is invisible on a dark ground.
  paper: '#d6cfc3',
  paperRule: '#aa9e8b',
  ink: '#231e19',
  secondaryInk: '#544a3f',
  vermilion: '#93301c',
};

export const PALETTES: Readonly<Record<'light' | 'dark', Palette>> = { light, dark };
