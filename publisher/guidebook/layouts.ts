import type { TableLayout } from './table/columns';
import type { TableRow } from './table/tableRow';

export type RowOf<Layout> =
  Layout extends TableLayout<infer Value, infer Text> ? TableRow<Value, Text> : never;

const layout = <Value extends string, Text extends string>(table: TableLayout<Value, Text>) =>
  table;

const PARKING_HEADINGS = ['parking', 'Parkplatz', 'Parkplatz-ID', 'Ausgangspunkt'];

export const TOURS_LAYOUT = layout({
  name: 'tours',
  values: {
    id: ['tour_id', 'Kennung'],
    name: ['tour', 'tour_name', 'Tourenname'],
    summit: ['Gipfel', 'Ziel'],
    summit_altitude_m: ['summit_altitude', 'Gipfelhöhe', 'Gipfelhöhe (m)', 'Höhe', 'Höhe (m)'],
    ascent_m: ['Höhenmeter', 'Hm', 'Aufstieg (m)', 'Aufstieg (Hm)', 'Höhenunterschied'],
    duration_h: ['duration', 'hours', 'Aufstiegszeit', 'Gehzeit', 'Dauer', 'Dauer (h)', 'Stunden'],
    difficulty: ['grade', 'Schwierigkeit'],
    aspect: ['Exposition', 'Hangrichtung', 'Ausrichtung'],
    season: ['season_months', 'Saison', 'Jahreszeit', 'Beste Zeit'],
    free: ['is_free', 'Gratis', 'Kostenlos', 'Frei'],
    parking_id: PARKING_HEADINGS,
    track: ['ascent_track', 'GPX', 'Aufstiegstrack', 'Track Aufstieg'],
    descent_track: ['Abfahrtstrack', 'Abfahrt-Track', 'Track Abfahrt', 'GPX Abfahrt'],
    photo: ['Foto', 'Bild'],
    photo_credit: ['Bildnachweis', 'Fotonachweis', 'Fotograf'],
  },
  texts: {
    teaser: ['Kurztext', 'Einleitung', 'Kurzbeschreibung'],
    description: ['Beschreibung', 'Charakter'],
    ascent: ['ascent_text', 'Aufstieg', 'Anstieg'],
    descent: ['descent_text', 'Abfahrt'],
  },
  optional: ['ascent_m', 'descent_track', 'photo', 'photo_credit'],
});

export type TourRow = RowOf<typeof TOURS_LAYOUT>;

export const PARKINGS_LAYOUT = layout({
  name: 'parkings',
  values: {
    id: ['parking_id', 'Kennung'],
    name: ['Parkplatz', 'Bezeichnung'],
    lat: ['latitude', 'Breite', 'Breitengrad'],
    lon: ['longitude', 'lng', 'long', 'Länge', 'Längengrad'],
  },
  texts: { notes: ['Hinweise', 'Hinweis'] },
  optional: ['notes'],
});

export const NOTICES_LAYOUT = layout({
  name: 'notices',
  values: {
    tour_id: ['tour'],
    parking_id: PARKING_HEADINGS,
    kind: ['type', 'Art', 'Typ'],
    binding: ['Verbindlich', 'Rechtsverbindlich'],
    from: ['start', 'Von', 'Ab', 'Beginn', 'Gültig ab', 'Gültig von'],
    to: ['until', 'end', 'Bis', 'Ende', 'Gültig bis'],
    yearly: ['annual', 'Jährlich'],
    checked_on: ['checked', 'Geprüft', 'Geprüft am', 'Stand'],
  },
  texts: { text: ['Hinweis'] },
  optional: ['tour_id', 'parking_id', 'from', 'to', 'yearly', 'checked_on'],
  mayBeEmpty: true,
});
