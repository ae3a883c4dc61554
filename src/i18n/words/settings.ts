import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const settings = bilingual(
  {
    offline: {
      title: 'Offline data',
      tours: 'Tours downloaded',
      storage: 'Storage used',
      version: 'Content version',
      map: 'Offline map',
      mapState: { installed: 'Downloaded', absent: 'Not downloaded', none: 'Not in this edition' },
      lastSync: 'Last checked',
      complete: 'All tours are on this phone.',
      freeComplete: 'All free tours are on this phone.',
      downloadAll: 'Download all',
      delete: 'Delete offline data',
      question: 'Delete offline data?',
      questionDetail:
        "Tour texts, routes, photos, the map and forecasts leave this phone, so they won't open without signal. The list, your favourites and your subscription stay.",
      confirm: 'Delete',
      deleting: 'Deleting…',
      deleted: 'Offline data deleted',
      deleteFailed: "Couldn't delete the offline data. Try again.",
    },
    subscription: {
      title: 'Subscription',
      status: {
        active: 'Pro – active',
        grace: 'Pro – grace period',
        unsubscribed: 'Free',
        expired: 'Pro – expired',
        unconfirmed: 'Pro – not confirmed',
        refused: 'Pro – not accepted',
      },
      detail: {
        active: 'Paid until {{date}}',
        overdue: 'Go online by {{date}} to confirm the renewal.',
        grace: "The store couldn't take the payment. Check your payment method by {{date}}.",
        unsubscribed: 'Free tours, map, weather and bulletin',
        expired: 'Pro tours are locked.',
        unconfirmed: en.pro.unconfirmed,
        refused: "Our server refused the store's receipt. Try restoring your purchases.",
      },
      manage: 'Manage subscription',
      restoring: 'Asking the store…',
    },
    preferences: 'General',
    language: 'Language',
    units: 'Units',
    metric: 'Metric: m, km, °C',
    safety: 'Safety',
    safetyNotice: en.safetyNotice,
    about: {
      title: 'About and imprint',
      row: 'Publisher and data credits',
      version: 'Version {{version}}',
      imprint: 'Imprint',
      contact: 'Contact',
      noImprint: 'This sample edition has no publisher.',
      notYet: 'The imprint comes with the first download.',
      credits: 'Data credits',
      ownCredits:
        'Online map © Google. Offline map drawn with MapLibre. Typeface: Atkinson Hyperlegible Next, by the Braille Institute (SIL Open Font License). Icons: Material Design Icons (Apache 2.0).',
    },
    privacy: {
      title: 'Privacy',
      row: 'What leaves this phone',
      headline: 'We collect nothing about you',
      summary:
        'No account, no advertising, no analytics of ours. Firnspur sends your position nowhere unless you share it yourself, and keeps favourites and settings on this phone.',
      server: {
        title: 'Our server',
        text: "Delivers the tours. It sees your IP address while it answers and, for Pro tours, the store's receipt. It keeps neither.",
      },
      google: {
        title: 'Google Maps',
        text: 'Draws the online map. Google receives your IP address, the area that you view, identifiers, and data on the device, its use of the map and crashes. The offline map loads nothing from Google.',
      },
      weather: {
        title: 'Open-Meteo',
        text: "Supplies the weather. It receives your IP address and the rounded position and altitude of the region's centre, or of the summits that you look up or keep as favourites. It stores both for 90 days.",
      },
      bulletin: {
        title: 'The bulletin site',
        text: "Like any website, it sees your IP address and browser, and it may count visits. Firnspur doesn't save the page.",
      },
      store: {
        title: 'The app store',
        text: 'Apple or Google handles the subscription. The app never sees your name or payment details.',
      },
      policy: "The publisher's privacy policy",
    },
  },
  {
    offline: {
      title: 'Offline-Daten',
      tours: 'Touren geladen',
      storage: 'Speicher belegt',
      version: 'Inhaltsversion',
      map: 'Offline-Karte',
      mapState: { installed: 'Geladen', absent: 'Nicht geladen', none: 'Nicht in dieser Ausgabe' },
      lastSync: 'Zuletzt geprüft',
      complete: 'Alle Touren sind auf dem Handy.',
      freeComplete: 'Alle Gratis-Touren sind auf dem Handy.',
      downloadAll: 'Alles herunter\u00adladen',
      delete: 'Offline-Daten löschen',
      question: 'Offline-Daten löschen?',
      questionDetail:
        'Tourentexte, Routen, Fotos, Karte und Prognosen werden vom Handy entfernt und fehlen dann ohne Empfang. Liste, Favoriten und Abo bleiben.',
      confirm: 'Löschen',
      deleting: 'Wird gelöscht\u00a0…',
      deleted: 'Offline-Daten gelöscht',
      deleteFailed: 'Löschen fehlgeschlagen. Versuch es erneut.',
    },
    subscription: {
      title: 'Abo',
      status: {
        active: 'Pro – aktiv',
        grace: 'Pro – Nachfrist',
        unsubscribed: 'Kein Abo',
        expired: 'Pro – abgelaufen',
        unconfirmed: 'Pro – nicht bestätigt',
        refused: 'Pro – nicht anerkannt',
      },
      detail: {
        active: 'Bezahlt bis {{date}}',
        overdue: 'Geh bis {{date}} online, um die Verlängerung zu bestätigen.',
        grace: 'Der Store konnte nicht abbuchen. Prüf dein Zahlungsmittel bis {{date}}.',
        unsubscribed: 'Gratis-Touren, Karte, Wetter und Lagebericht',
        expired: 'Pro-Touren sind gesperrt.',
        unconfirmed: de.pro.unconfirmed,
        refused: 'Unser Server hat den Kaufbeleg abgelehnt. Stell deine Käufe wieder her.',
      },
      manage: 'Abo verwalten',
      restoring: 'Store wird abgefragt\u00a0…',
    },
    preferences: 'Allgemein',
    language: 'Sprache',
    units: 'Einheiten',
    metric: 'Metrisch: m, km, °C',
    safety: 'Sicherheit',
    safetyNotice: de.safetyNotice,
    about: {
      title: 'Info und Impressum',
      row: 'Herausgeber und Datenquellen',
      version: 'Version {{version}}',
      imprint: 'Impressum',
      contact: 'Kontakt',
      noImprint: 'Diese Musterausgabe hat keinen Herausgeber.',
      notYet: 'Das Impressum kommt mit dem ersten Download.',
      credits: 'Datenquellen',
      ownCredits:
        'Online-Karte © Google. Offline-Karte gezeichnet mit MapLibre. Schrift: Atkinson Hyperlegible Next vom Braille Institute (SIL Open Font License). Symbole: Material Design Icons (Apache 2.0).',
    },
    privacy: {
      title: 'Datenschutz',
      row: 'Was dein Handy verlässt',
      headline: 'Wir sammeln nichts über dich',
      summary:
        'Kein Konto, keine Werbung, keine eigene Statistik. Firnspur sendet deinen Standort nirgendwohin, außer du teilst ihn selbst. Favoriten und Einstellungen liegen auf dem Handy.',
      server: {
        title: 'Unser Server',
        text: 'Liefert die Touren. Er sieht dabei deine IP-Adresse und für Pro-Touren den Kaufbeleg des Stores. Beides speichert er nicht.',
      },
      google: {
        title: 'Google Maps',
        text: 'Zeichnet die Online-Karte. Google erhält deine IP-Adresse, den Kartenausschnitt, Kennungen sowie Daten zu Gerät, Kartennutzung und Abstürzen. Die Offline-Karte lädt nichts von Google.',
      },
      weather: {
        title: 'Open-Meteo',
        text: 'Liefert das Wetter. Der Dienst erhält deine IP-Adresse sowie die gerundete Lage und Höhe der Gebietsmitte oder der Gipfel, die du abfragst oder als Favoriten führst. Beides speichert er 90 Tage.',
      },
      bulletin: {
        title: 'Die Seite des Lageberichts',
        text: 'Wie jede Website sieht sie deine IP-Adresse und deinen Browser und kann Besuche zählen. Firnspur speichert die Seite nicht.',
      },
      store: {
        title: 'Der App-Store',
        text: 'Apple oder Google wickelt das Abo ab. Deinen Namen und deine Zahlungsdaten sieht die App nie.',
      },
      policy: 'Datenschutz\u00aderklärung des Herausgebers',
    },
  },
);
