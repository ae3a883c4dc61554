import path from 'node:path';
import { GuideError } from '../problem';

export const MODEL_LIMIT_CELLS = 250_000_000;
export const COVER_LIMIT_MB = 200;

const KNOWN_GRIDS =
  'WGS84 (EPSG:4326), LV95 (2056), LV03 (21781), UTM (326xx, 258xx), ' +
  'Austria Lambert (31287, 3416), Austria GK (31254–31259)';

const about = (file: string, de: string, en: string) =>
  new GuideError({ de: `${path.basename(file)} ${de}`, en: `${path.basename(file)} ${en}` });

export const terrainErrors = {
  unreadableModel: (file: string, cause?: unknown) =>
    Object.assign(
      about(
        file,
        'lässt sich nicht als GeoTIFF lesen. Die Datei fehlt, ist unvollständig oder hat ein anderes Format.',
        'cannot be read as a GeoTIFF. The file is missing, incomplete or in another format.',
      ),
      { cause },
    ),
  bigEndian: (file: string) =>
    about(
      file,
      'lässt sich nicht als GeoTIFF lesen: Die Datei ist unvollständig oder im Big-Endian-Format gespeichert. Bitte neu exportieren, etwa mit QGIS.',
      'cannot be read as a GeoTIFF: it is incomplete, or saved in big-endian byte order. Export it again, with QGIS for example.',
    ),
  picture: (file: string) =>
    about(
      file,
      'ist ein Bild (etwa eine Schummerung), kein Höhenmodell. Nötig ist ein GeoTIFF mit Höhen in Metern.',
      'is a picture (a hillshade, perhaps), not an elevation model. Use a GeoTIFF of heights in metres.',
    ),
  noHeights: (file: string) =>
    about(file, 'enthält keine Höhen in Metern.', 'holds no heights in metres.'),
  unnamedGrid: (file: string) =>
    about(
      file,
      `nennt kein Koordinatensystem mit EPSG-Code. Bitte in einem dieser Systeme exportieren: ${KNOWN_GRIDS}.`,
      `names no coordinate grid by EPSG code. Export it in one of these: ${KNOWN_GRIDS}.`,
    ),
  unknownGrid: (file: string, code: number) =>
    about(
      file,
      `verwendet das unbekannte Koordinatensystem EPSG:${code}. Bitte in einem dieser Systeme exportieren: ${KNOWN_GRIDS}.`,
      `uses the unknown coordinate grid EPSG:${code}. Export it in one of these: ${KNOWN_GRIDS}.`,
    ),
  misplaced: (file: string) =>
    about(
      file,
      'hat Koordinaten, die nicht zum Koordinatensystem der Datei passen. Bitte in WGS84 (EPSG:4326) exportieren.',
      "has coordinates that do not fit the file's coordinate grid. Export it in WGS84 (EPSG:4326).",
    ),
  modelTooLarge: (file: string) =>
    about(
      file,
      `ist zu groß (höchstens ${MODEL_LIMIT_CELLS / 1e6} Millionen Zellen). Bitte auf die Region zuschneiden.`,
      `is too large (at most ${MODEL_LIMIT_CELLS / 1e6} million cells). Crop it to the region.`,
    ),
  unreadableCover: (file: string) =>
    about(
      file,
      'lässt sich nicht als GeoJSON lesen. Bitte neu als GeoJSON (FeatureCollection) exportieren.',
      'cannot be read as GeoJSON. Export it again as GeoJSON (a FeatureCollection).',
    ),
  coverTooLarge: (file: string) =>
    about(
      file,
      `ist größer als ${COVER_LIMIT_MB} MB. Bitte auf die Region zuschneiden.`,
      `is larger than ${COVER_LIMIT_MB} MB. Crop it to the region.`,
    ),
};
