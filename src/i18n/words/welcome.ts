import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const welcome = bilingual(
  {
    brand: 'Firnspur',
    step: 'Step {{step}} of {{steps}}',
    safety: {
      title: en.safetyNotice,
      lead: 'Tour data is guidance only. It does not replace the avalanche bulletin or your own judgement.',
      bulletin: 'Read the bulletin before every tour',
      bulletinDetail: 'Routes are approximate, and the snow changes from day to day.',
      gear: 'Carry transceiver, shovel and probe',
      gearDetail: 'Take a paper map too: cold drains a battery fast.',
      phone: 'Keep the phone 20\u00a0cm from your transceiver',
      phoneDetail: 'When searching, keep it 50\u00a0cm away.',
      accept: 'I understand',
    },
    location: {
      title: en.location.unasked,
      lead: 'Firnspur uses your location only while the app is open.',
      map: 'Your position on the map',
      mapDetail: 'GPS works without signal.',
      emergency: 'Coordinates for an emergency call',
      emergencyDetail: 'Ready to read out to the dispatcher.',
      privacy: 'It stays on this phone',
      privacyDetail: 'We record no track and never receive your position.',
      allow: en.location.ask,
      skip: 'Not now',
    },
  },
  {
    brand: 'Firnspur',
    step: 'Schritt {{step}} von {{steps}}',
    safety: {
      title: de.safetyNotice,
      lead: 'Tourenangaben sind nur eine Orientierungs\u00adhilfe. Sie ersetzen weder den Lawinen\u00adlagebericht noch deine eigene Beurteilung.',
      bulletin: 'Lies vor jeder Tour den Lagebericht',
      bulletinDetail: 'Routen stimmen nur ungefähr, der Schnee ändert sich täglich.',
      gear: 'Nimm LVS-Gerät, Schaufel und Sonde mit',
      gearDetail: 'Auch eine Papierkarte: Kälte leert den Akku schnell.',
      phone: 'Halte das Handy 20\u00a0cm vom LVS-Gerät entfernt',
      phoneDetail: 'Bei der Suche mindestens 50\u00a0cm.',
      accept: 'Verstanden',
    },
    location: {
      title: de.location.unasked,
      lead: 'Firnspur nutzt deinen Standort nur, solange die App offen ist.',
      map: 'Dein Standort auf der Karte',
      mapDetail: 'GPS funktioniert auch ohne Empfang.',
      emergency: 'Koordinaten für den Notruf',
      emergencyDetail: 'Zum Vorlesen für die Leitstelle.',
      privacy: 'Er bleibt auf deinem Handy',
      privacyDetail: 'Wir zeichnen keinen Track auf und erfahren nie, wo du bist.',
      allow: de.location.ask,
      skip: 'Jetzt nicht',
    },
  },
);
