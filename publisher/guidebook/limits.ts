/** Far above what a real guidebook needs. The guide's manual states them. */
export const LIMITS = {
  tableRows: 5_000,
  tableColumns: 200,
  cellCharacters: 30_000,
  trackPoints: 200_000,
  photoMegapixels: 250,
  regionDiagonalKm: 300,
  tableMb: 20,
  unpackedTableMb: 100,
  trackMb: 50,
  photoMb: 100,
  settingsMb: 1,
  placesMb: 10,
} as const;

export const BYTES_PER_MB = 1_000_000;
