const light = {
  snow: '#F7F8FA',
  margin: '#ECE7DC',
  neatline: '#8A8F96',
  gentle: '#FFFFFF',
  unknownSlope: '#E2E2E2',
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
  snow: '#212E46',
  margin: '#13171B',
  neatline: '#5D6873',
  gentle: '#17263A',
  unknownSlope: '#15171A',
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
