const light = {
  snow: '#F7F8FA',
  /** From the deepest shade, through level ground (the fifth), to full sun. */
  relief: ['#5F7399', '#7C92B8', '#A2B6D4', '#CAD7E8', '#EDF1F6', '#FBFBFA', '#FFFDF3'],
  shade: '#22345C',
  margin: '#ECE7DC',
  neatline: '#8A8F96',
  gentle: '#FFFFFF',
  unknownSlope: '#E8E8E8',
  forest: '#7FAE78',
  forestEdge: '#5F9163',
  water: '#B5D6EE',
  shore: '#4A8FC4',
  waterName: '#1F5F94',
  contour: '#8A6C4E',
  contourName: '#6E5134',
  mainRoad: '#FBE7B0',
  road: '#FFFFFF',
  roadEdge: '#5B626B',
  path: '#48505A',
  name: '#1E252C',
  minorName: '#434D58',
  hut: '#8F2A1E',
  halo: '#F7F8FA',
};

export type TopoPalette = typeof light;

const dark: TopoPalette = {
  snow: '#222C39',
  relief: ['#05080D', '#090E16', '#101824', '#1B2635', '#293647', '#39485B', '#4B5A6C'],
  shade: '#000000',
  margin: '#13171B',
  neatline: '#5D6873',
  gentle: '#2E3C4E',
  unknownSlope: '#262626',
  forest: '#3F7552',
  forestEdge: '#55876A',
  water: '#1D4463',
  shore: '#5596C8',
  waterName: '#9CCDF3',
  contour: '#C2AE94',
  contourName: '#D9C8B0',
  mainRoad: '#B9A776',
  road: '#8B949E',
  roadEdge: '#0E1216',
  path: '#B4BCC4',
  name: '#F2EEE4',
  minorName: '#C6CDD3',
  hut: '#FFB4A3',
  halo: '#141A22',
};

export const topoPalettes = { light, dark };

/** What every group of layers is drawn for. */
export interface TopoLook {
  colours: TopoPalette;
  dark: boolean;
  /** False for the standard map, which leaves the ground quiet and brings the roads forward. */
  terrain: boolean;
  slope: boolean;
}
