import { bilingual } from '../bilingual';

export const bulletin = bilingual(
  {
    title: 'Avalanche bulletin',
    official: 'Official page · {{site}}',
    needsConnection: 'Needs connection',
    neverSaved: "The bulletin is never saved, so you can't mistake an old one for today's.",
    loading: 'Loading the bulletin',
    failed: "Couldn't load the bulletin",
    failedDetail: 'The signal may be too weak, or the site may be down.',
    inBrowser: 'Open in the browser',
  },
  {
    title: 'Lawinen\u00adlagebericht',
    official: 'Offizielle Seite · {{site}}',
    needsConnection: 'Verbindung nötig',
    neverSaved: 'Der Bericht wird nie gespeichert, damit du keinen alten für den heutigen hältst.',
    loading: 'Lagebericht wird geladen',
    failed: 'Lagebericht nicht geladen',
    failedDetail: 'Vielleicht ist der Empfang zu schwach oder die Seite gestört.',
    inBrowser: 'Im Browser öffnen',
  },
);
