/** The same in both themes: each mark has a pale and a dark part, and one of them always shows. */
export const SCENE_INK = {
  pale: '#FFFFFF',
  dark: '#101C2C',
  ascent: '#F2703A',
  ascentEdge: '#5A1E0B',
  /** Orange is a slope class, so over slope shading the ascent takes a hue that none has. */
  ascentOverSlopes: '#3FE0F5',
  descent: '#101C2C',
  start: '#4F6330',
  chosenStart: '#2D3740',
  parking: '#1B4A94',
  position: '#1E7BD6',
  roughPosition: '#767F88',
} as const;
