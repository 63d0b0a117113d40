export type Scheme = 'light' | 'dark';

/** What a text or a control stands on. */
export type SurfaceName = 'header' | 'sheet' | 'card';

export interface Surface {
  readonly background: string;
  readonly ink: string;
  readonly muted: string;
  readonly accent: string;
  readonly onAccent: string;
  readonly danger: string;
  /** Empty bars, quiet tiles and chips. */
  readonly track: string;
  readonly divider: string;
  readonly ornament: string;
}

export interface Palette extends Readonly<Record<SurfaceName, Surface>> {
  readonly partialOutline: string;
  readonly partialFill: string;
  readonly backdrop: string;
}

const BACKDROP = 'rgba(0, 0, 0, 0.45)';

const onTeal = {
  ink: '#ffffff',
  muted: '#e9f5f5',
  accent: '#e4eded',
  onAccent: '#005c5e',
  danger: '#ffece9',
  track: '#1f7072',
  divider: '#009193',
  ornament: '#72adae',
};

const onNight = {
  ink: '#e4eded',
  muted: '#a3bfc0',
  accent: '#62c3c4',
  onAccent: '#062021',
  danger: '#ea9b93',
  track: '#245052',
  divider: '#245052',
  ornament: '#72adae',
};

export const palettes: Record<Scheme, Palette> = {
  light: {
    header: { ...onTeal, background: '#00797b', accent: '#f2f7f7', track: '#005c5e' },
    sheet: { ...onTeal, background: '#005c5e' },
    card: {
      background: '#f2f7f7',
      ink: '#10292a',
      muted: '#47666a',
      accent: '#00797b',
      onAccent: '#ffffff',
      danger: '#a2453d',
      track: '#d5e4e4',
      divider: '#d5e4e4',
      ornament: '#72adae',
    },
    partialOutline: '#b97a14',
    partialFill: '#f3dfb4',
    backdrop: BACKDROP,
  },
  dark: {
    header: { ...onNight, background: '#10383a' },
    sheet: { ...onNight, background: '#081d1e', track: '#1b3234' },
    card: { ...onNight, background: '#143436' },
    partialOutline: '#e0b15c',
    partialFill: '#5b4a22',
    backdrop: BACKDROP,
  },
};
