export const tones = ['primary', 'info', 'warning', 'danger', 'accent', 'neutral'] as const
/** Green (primary) acts, blue informs, amber warns. */
export type Tone = (typeof tones)[number]

export interface ToneShades {
  /** A fill under `onSolid` text. */
  solid: string
  /** The darker bottom edge of that fill. */
  edge: string
  /** A tint under `ink` text. */
  soft: string
  /** Text and icons, on the tint or on any ground. */
  ink: string
}

export interface Palette extends Record<Tone, ToneShades> {
  page: string
  surface: string
  sunken: string
  line: string
  edge: string
  /** The border of an input, which has to be seen. */
  outline: string
  ink: string
  muted: string
  onSolid: string
  scrim: string
}

const solids = {
  primary: { solid: '#2f8500', edge: '#226100' },
  info: { solid: '#0a78c2', edge: '#075a92' },
  warning: { solid: '#a85f00', edge: '#7d4700' },
  danger: { solid: '#d42a2a', edge: '#9f1c1c' },
  accent: { solid: '#7c4dd6', edge: '#5b34a8' },
  neutral: { solid: '#55637a', edge: '#3b4658' },
}

const light: Palette = {
  page: '#f2f8fe',
  surface: '#ffffff',
  sunken: '#e9f1f9',
  line: '#dbe6f1',
  edge: '#c9d8e8',
  outline: '#7d8ea6',
  ink: '#16233a',
  muted: '#55637a',
  onSolid: '#ffffff',
  scrim: '#0b142499',
  primary: { ...solids.primary, soft: '#e6f9d9', ink: '#276f00' },
  info: { ...solids.info, soft: '#def1fe', ink: '#0865a4' },
  warning: { ...solids.warning, soft: '#fff2d3', ink: '#874c00' },
  danger: { ...solids.danger, soft: '#ffe7e5', ink: '#b71f1f' },
  accent: { ...solids.accent, soft: '#f0e9ff', ink: '#6839c0' },
  neutral: { ...solids.neutral, soft: '#e9f1f9', ink: '#46536a' },
}

const dark: Palette = {
  page: '#0f1826',
  surface: '#192538',
  sunken: '#223148',
  line: '#2c3d57',
  edge: '#354a69',
  outline: '#7488a5',
  ink: '#eef4fb',
  muted: '#a5b4c9',
  onSolid: '#ffffff',
  scrim: '#000000b3',
  primary: { ...solids.primary, soft: '#1d3a1c', ink: '#8fdf5a' },
  info: { ...solids.info, soft: '#143551', ink: '#74c7fb' },
  warning: { ...solids.warning, soft: '#3f3014', ink: '#ffc95c' },
  danger: { ...solids.danger, soft: '#47222a', ink: '#ff9c96' },
  accent: { ...solids.accent, soft: '#312a58', ink: '#c5adff' },
  neutral: { ...solids.neutral, soft: '#223148', ink: '#bcc9db' },
}

export const palettes = { light, dark }
