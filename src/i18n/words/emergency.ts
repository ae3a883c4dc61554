import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const emergency = bilingual(
  {
    notAlerted: 'The app alerts nobody. You must call.',
    call: 'Call {{number}}',
    european: 'European emergency number, on any network',
    position: 'Your position · WGS84',
    lastPosition: 'Last known position · WGS84',
    lat: 'Latitude',
    lon: 'Longitude',
    decimal: 'Decimal degrees',
    degreesAndMinutes: 'Degrees and minutes',
    accuracy: 'Accuracy',
    altitude: 'Altitude',
    taken: 'Position from {{time}}, {{age}}',
    old: 'Old position: {{age}}',
    oldDetail: 'You may have moved since. Tell the dispatcher how old it is.',
    searching: en.location.searching,
    searchingDetail: 'Give the phone a clear view of the sky. Call now, even without a position.',
    noPosition: 'No position',
    near: 'Near {{place}}',
    from: '{{distance}} {{direction}} of {{place}}',
    direction: {
      N: 'north',
      NE: 'north-east',
      E: 'east',
      SE: 'south-east',
      S: 'south',
      SW: 'south-west',
      W: 'west',
      NW: 'north-west',
    },
    share: 'Share as a message',
    message:
      'Emergency on a ski tour. Please call mountain rescue ({{numbers}}) and give them this position.',
    dispatcher: {
      title: 'Tell the dispatcher',
      where: 'Where you are: coordinates, place and altitude',
      what: 'What happened, and when',
      howMany: 'How many are injured or buried',
      weather: 'Weather, visibility and any cables, for the helicopter',
      who: 'Who you are, and your number. Keep the line free afterwards.',
    },
    noSignal: {
      title: 'With no signal',
      retry: 'Try 112 again from open or higher ground. It works on any network, but needs one.',
      distress: 'Alpine distress signal',
      distressDetail:
        '6 signals a minute, by whistle, light or shouting. Pause for a minute, then repeat.',
      answer: 'The answer is 3 signals a minute.',
    },
  },
  {
    notAlerted: 'Die App alarmiert niemanden. Ruf\u00a0selbst\u00a0an.',
    call: '{{number}} anrufen',
    european: 'Euronotruf, in jedem Netz',
    position: 'Dein Standort · WGS84',
    lastPosition: 'Letzter Standort · WGS84',
    lat: 'Breite',
    lon: 'Länge',
    decimal: 'Dezimalgrad',
    degreesAndMinutes: 'Grad und Minuten',
    accuracy: 'Genauigkeit',
    altitude: 'Höhe',
    taken: 'Standort vom {{time}}, {{age}}',
    old: 'Alter Standort: {{age}}',
    oldDetail: 'Vielleicht bist du inzwischen woanders. Sag der Leitstelle, wie alt er ist.',
    searching: de.location.searching,
    searchingDetail: 'Halte das Handy unter freien Himmel. Warte mit dem Notruf nicht darauf.',
    noPosition: 'Kein Standort',
    near: 'Nahe {{place}}',
    from: '{{distance}} {{direction}} von {{place}}',
    direction: {
      N: 'nördlich',
      NE: 'nordöstlich',
      E: 'östlich',
      SE: 'südöstlich',
      S: 'südlich',
      SW: 'südwestlich',
      W: 'westlich',
      NW: 'nordwestlich',
    },
    share: 'Als Nachricht teilen',
    message:
      'Notfall auf Skitour. Bitte ruf die Bergrettung ({{numbers}}) und gib diesen Standort durch.',
    dispatcher: {
      title: 'Das braucht die Leitstelle',
      where: 'Wo bist du? Koordinaten, Ort und Höhe',
      what: 'Was ist wann passiert?',
      howMany: 'Wie viele sind verletzt oder verschüttet?',
      weather:
        'Wie sind Wetter und Sicht? Gibt es Seile oder Leitungen, die den Hubschrauber gefährden?',
      who: 'Wer ruft an, mit welcher Nummer? Halte danach die Leitung frei.',
    },
    noSignal: {
      title: 'Ohne Empfang',
      retry:
        'Wähl 112 noch einmal an einer freien oder höheren Stelle. Der Euronotruf nutzt jedes Netz, braucht aber eines.',
      distress: 'Alpines Notsignal',
      distressDetail:
        '6 Zeichen pro Minute: pfeifen, leuchten oder rufen. Eine Minute Pause, dann wiederholen.',
      answer: 'Die Antwort sind 3 Zeichen pro Minute.',
    },
  },
);
