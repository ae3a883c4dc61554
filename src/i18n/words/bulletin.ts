import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const bulletin = bilingual(
  {
    title: 'Avalanche bulletin',
    official: 'Official page · {{site}}',
    needsConnection: en.needsConnection,
    neverSaved: "The bulletin is never saved, so you can't mistake an old one for today's.",
    loading: 'Loading the bulletin…',
    failed: "Couldn't load the bulletin",
    failedDetail: 'The signal may be too weak, or the site may be down.',
    inBrowser: 'Open in the browser',
  },
  {
    title: 'Lawinen\u00adlagebericht',
    official: 'Offizielle Seite · {{site}}',
    needsConnection: de.needsConnection,
    neverSaved:
      'Der Lagebericht wird nie gespeichert, damit du keinen alten für den heutigen hältst.',
    loading: 'Lagebericht wird geladen\u00a0…',
    failed: 'Lagebericht nicht geladen',
    failedDetail: 'Vielleicht ist der Empfang zu schwach oder die Seite gestört.',
    inBrowser: 'Im Browser öffnen',
  },
);
