import { stringify } from 'csv-stringify/sync';
import type { Language } from '@core/content/language';
import { movedBy } from '@core/geo/sphere';

const PARKING = { lat: 47.2, lon: 11.1 };

const settingsIn = (language: Language) => ({
  name: { de: 'Mein Tourengebiet', en: 'My touring region' },
  language,
  sample: true,
  centre: { ...PARKING, altitudeM: 1500 },
  bounds: { west: 10.9, south: 47.05, east: 11.3, north: 47.35 },
  timeZone: 'Europe/Vienna',
  geoidOffsetM: 49,
  bulletinUrl: {
    de: 'https://lawinen.report/bulletin/latest',
    en: 'https://avalanche.report/bulletin/latest',
  },
  emergencyNumbers: [
    { number: '140', label: { de: 'Bergrettung', en: 'Mountain rescue' } },
    { number: '112', label: { de: 'Euronotruf', en: 'European emergency number' } },
  ],
  elevationModels: [],
  credits: [],
  publisher: { name: '', address: '', email: '', privacyUrl: '', termsUrl: '' },
});

/** The cells that are written in the book's language only. */
const OWN_WORDS = {
  de: {
    tour: { id: 'beispielkogel', name: 'Beispielkogel', season: 'Dez–Apr' },
    parking: { id: 'beispielalm', name: 'Parkplatz Beispielalm' },
    yes: 'ja',
  },
  en: {
    tour: { id: 'example-peak', name: 'Example Peak', season: 'Dec–Apr' },
    parking: { id: 'example-farm', name: 'Example Farm car park' },
    yes: 'yes',
  },
};
type OwnWords = (typeof OWN_WORDS)[Language];

const tourRow = ({ tour, parking, yes }: OwnWords) => ({
  id: tour.id,
  name: tour.name,
  summit: tour.name,
  summit_altitude_m: '2400',
  ascent_m: '900',
  duration_h: '2:45',
  difficulty: 'WS',
  aspect: 'S',
  season: tour.season,
  free: yes,
  parking_id: parking.id,
  track: `${tour.id}.gpx`,
  descent_track: '',
  photo: '',
  photo_credit: '',
  teaser_de: 'Eine erfundene Tour als Vorlage. Diesen Kurztext sehen alle, auch ohne Pro.',
  description_de: 'Hier stehen Charakter, Anforderungen und Gefahrenstellen der Tour.',
  ascent_de: 'Hier steht der Aufstieg vom Parkplatz bis zum Gipfel.',
  descent_de: 'Hier steht die Abfahrt.',
  teaser_en: 'An invented tour to copy. Everyone sees this teaser, even without Pro.',
  description_en: "The tour's character, demands and hazards go here.",
  ascent_en: 'The ascent from the car park to the summit goes here.',
  descent_en: 'The descent goes here.',
});

const parkingRow = ({ parking }: OwnWords) => ({
  ...parking,
  // The degree sign keeps a German Excel from taking the point for a thousands mark.
  lat: `${PARKING.lat.toFixed(5)}°`,
  lon: `${PARKING.lon.toFixed(5)}°`,
  notes_de: 'Hier stehen Zufahrt, Gebühr und Busverbindung.',
  notes_en: 'Access, fee and bus connection go here.',
});

const NOTICE_HEADINGS = 'tour_id parking_id kind binding from to yearly text_de text_en checked_on';

/** So that a double click opens it rightly: Excel needs the BOM, and a German one semicolons. */
function csvOf(rows: string[][], language: Language): string {
  return stringify(rows, {
    bom: true,
    delimiter: language === 'de' ? ';' : ',',
    record_delimiter: 'windows',
  });
}

function exampleTrack(): string {
  const points = Array.from({ length: 19 }, (_, step) => {
    const { lat, lon } = movedBy(PARKING, step * 40 + (step % 2) * 110, step * 150);
    const ele = `<ele>${1500 + step * 50}</ele>`;
    return `    <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${ele}</trkpt>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Firnspur" xmlns="http://www.topografix.com/GPX/1/1">
  <trk><trkseg>
${points.join('\n')}
  </trkseg></trk>
</gpx>
`;
}

/** A guidebook with one invented tour, by path within its folder. */
export function starterFiles(language: Language): Record<string, string> {
  const words = OWN_WORDS[language];
  const tableOf = (row: Record<string, string>) =>
    csvOf([Object.keys(row), Object.values(row)], language);
  return {
    'guidebook.json': `${JSON.stringify(settingsIn(language), null, 2)}\n`,
    'tours.csv': tableOf(tourRow(words)),
    'parkings.csv': tableOf(parkingRow(words)),
    'notices.csv': csvOf([NOTICE_HEADINGS.split(' ')], language),
    [`tracks/${words.tour.id}.gpx`]: exampleTrack(),
  };
}
