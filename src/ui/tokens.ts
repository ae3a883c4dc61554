const light = {
  ground: '#F2ECE0',
  card: '#FBF8F2',
  /** A recess in a card: the track of a choice or a bar. */
  well: '#EAE3D3',
  bar: '#F3EDE1',
  text: '#1E252C',
  caption: '#4A5561',
  hairline: '#D5CEBF',
  /** The edge of a control that has no other sign of being one. */
  outline: '#767F88',
  primary: '#2D3740',
  onPrimary: '#FBF8F2',
  accent: '#4F6330',
  selection: '#D6DEB8',
  /** Dark in both themes: map buttons, summary cards. */
  slate: '#2D3740',
  onSlate: '#F2ECE0',
  onSlateCaption: '#C3C9CE',
  /** The recentre button while the map follows the position. */
  onSlateActive: '#8CC4F0',
  warning: '#8F4206',
  warningGround: '#F7E3C6',
  danger: '#B82222',
  /** Stays a full red in the dark, where `danger` is paled in order to be read. */
  dangerFill: '#C62828',
  onDanger: '#FFFFFF',
  star: '#A86A0C',
  contour: '#B9AE98',
  route: '#E8612C',
  routeEdge: '#5A1E0B',
  /** Figures on the colours of the slope classes, which are the same in both themes. */
  onSlope: '#14181C',
  onDarkSlope: '#FFFFFF',
  snow: '#FBF8F2',
  cold: '#22649B',
  scrim: '#14181C99',
};

export type Colours = typeof light;
export type ColourRole = keyof Colours;

const dark: Colours = {
  ...light,
  ground: '#13171B',
  card: '#1A1F24',
  well: '#242B32',
  bar: '#242B32',
  text: '#E9E4D8',
  caption: '#A7B0B8',
  hairline: '#3E4852',
  outline: '#7D8790',
  primary: '#E9E4D8',
  onPrimary: '#1E252C',
  accent: '#B6C98A',
  selection: '#3F4B2A',
  slate: '#242B32',
  warning: '#E89A4A',
  warningGround: '#33261A',
  danger: '#FFB4AB',
  star: '#E3B04B',
  contour: '#4C5762',
  cold: '#8CC4F0',
  scrim: '#000000B3',
};

export const themeColours = { light, dark };

export const gap = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { s: 8, m: 12, l: 16, panel: 22, pill: 28 } as const;

/** Least sizes of what can be pressed. `gloved` is for screens used on the move. */
export const touch = { least: 48, main: 52, gloved: 56 } as const;

/** On a tablet, content keeps to a column of this width. */
export const COLUMN_WIDTH = 640;

export type Weight = 400 | 700 | 800;

/** `growth` is how far a style follows the system's text size: large type needs less of it. */
export const textStyles = {
  figure: { size: 32, line: 38, weight: 700, growth: 1.3 },
  title: { size: 28, line: 34, weight: 800, growth: 1.3 },
  headline: { size: 24, line: 30, weight: 800, growth: 1.4 },
  value: { size: 20, line: 26, weight: 700, growth: 1.7 },
  section: { size: 18, line: 24, weight: 800, growth: 1.8 },
  name: { size: 16, line: 21, weight: 700, growth: 2 },
  body: { size: 16, line: 24, weight: 400, growth: 2 },
  smallBold: { size: 14, line: 20, weight: 700, growth: 2 },
  small: { size: 14, line: 20, weight: 400, growth: 2 },
  label: { size: 13, line: 17, weight: 700, growth: 2 },
  caption: { size: 13, line: 17, weight: 400, growth: 2 },
  /** For places that cannot grow, such as the tab bar, a map chip or a chart's axis. */
  tag: { size: 12, line: 16, weight: 700, growth: 1 },
} as const satisfies Record<string, { size: number; line: number; weight: Weight; growth: number }>;

export type TextKind = keyof typeof textStyles;
