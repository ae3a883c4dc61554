import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const follow = bilingual(
  {
    title: en.follow,
    goal: { ascent: 'To the summit', descent: 'To the parking', retreat: 'To the parking' },
    byAscentLine: 'Back down the ascent line',
    height: { ascent: 'Up', descent: 'Down', retreat: 'Down' },
    distance: 'Distance',
    time: 'Approx. time',
    altitude: 'Altitude {{altitude}}',
    arrival: "Arrival about {{time}} at the guide's pace",
    daylight: {
      beforeSunrise: 'Sunrise {{time}}',
      day: 'Daylight left {{left}} · sunset {{time}}',
      afterSunset: 'The sun set at {{time}}',
    },
    gps: { good: 'GPS ±{{accuracy}}', unknown: 'GPS rough', old: 'GPS lost', none: 'No GPS' },
    noGuidance: 'Figures return with a fresh, accurate position.',
    offLine: '{{distance}} from the line',
    turnRound: 'Turn round',
    goUp: 'Go up',
    end: 'End tour',
    keepAwake: 'Keep the screen on',
    staysOn: 'The screen stays on. That uses more battery.',
    sleeps: 'The screen switches off as usual.',
    following: 'Following {{name}}',
    mayLock: {
      title: 'Pro could lock during this tour',
      detail:
        'With no connection, this tour stays unlocked until {{moment}}. After that its route is hidden until your subscription is confirmed. The map and the emergency card keep working.',
      start: 'Start anyway',
    },
    unavailable: {
      locked: 'This tour is locked',
      unconfirmed: en.pro.unconfirmed,
      absent: 'This tour is not on this phone',
      missing: 'This tour is not in the guidebook',
      open: 'Open the tour',
    },
  },
  {
    title: de.follow,
    goal: { ascent: 'Bis zum Gipfel', descent: 'Bis zum Parkplatz', retreat: 'Bis zum Parkplatz' },
    byAscentLine: 'Zurück entlang der Aufstiegsroute',
    height: { ascent: 'Bergauf', descent: 'Bergab', retreat: 'Bergab' },
    distance: 'Strecke',
    time: 'Dauer ca.',
    altitude: 'Höhe {{altitude}}',
    arrival: 'Ankunft laut Gehzeit gegen {{time}}',
    daylight: {
      beforeSunrise: 'Sonnenaufgang {{time}}',
      day: 'Noch {{left}} Tageslicht, bis {{time}}',
      afterSunset: 'Sonnenuntergang war um {{time}}',
    },
    gps: {
      good: 'GPS ±{{accuracy}}',
      unknown: 'GPS ungenau',
      old: 'GPS-Signal weg',
      none: 'Kein GPS',
    },
    noGuidance: 'Werte gibt es wieder mit einem aktuellen, genauen Standort.',
    offLine: '{{distance}} neben der Route',
    turnRound: 'Umkehren',
    goUp: 'Aufsteigen',
    end: 'Beenden',
    keepAwake: 'Bildschirm anlassen',
    staysOn: 'Der Bildschirm bleibt an. Das braucht mehr Akku.',
    sleeps: 'Der Bildschirm schaltet sich wie gewohnt aus.',
    following: 'Unterwegs: {{name}}',
    mayLock: {
      title: 'Pro könnte unterwegs gesperrt werden',
      detail:
        'Ohne Verbindung bleibt diese Tour bis {{moment}} freigeschaltet. Danach ist ihre Route verborgen, bis dein Abo bestätigt ist. Karte und Notfallkarte funktionieren weiter.',
      start: 'Trotzdem starten',
    },
    unavailable: {
      locked: 'Diese Tour ist gesperrt',
      unconfirmed: de.pro.unconfirmed,
      absent: 'Diese Tour ist nicht auf dem Handy',
      missing: 'Diese Tour steht nicht im Tourenführer',
      open: 'Tour öffnen',
    },
  },
);
