import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const download = bilingual(
  {
    checking: 'Connecting…',
    tours: 'Downloading tours…',
    map: 'Downloading the map…',
    installing: 'Saving to this phone…',
    share: '{{done}} of {{total}}',
    cancelled: { title: 'Download stopped', detail: 'It carries on from where it stopped.' },
    resume: 'Resume',
    noGuidebook: {
      title: 'No guidebook yet',
      detail: 'Weather and bulletin follow once it has been downloaded.',
    },
    failure: {
      offline: {
        title: 'No connection',
        detail: "Downloads start by themselves once you're online.",
      },
      connection: {
        title: "Couldn't reach the server",
        detail: 'The signal may be too weak. What has arrived is kept.',
      },
      portal: {
        title: 'This network wants a login',
        detail: 'Log in to the Wi-Fi in your browser, or use mobile data.',
      },
      server: { title: 'The server has a fault', detail: 'Try again in a few minutes.' },
      refused: {
        title: en.pro.refused,
        detail: 'Pro tours stay locked until it is. Try "Restore purchases" in Settings.',
      },
      appTooOld: {
        title: 'Update Firnspur',
        detail: 'The latest tours need a newer version of the app.',
      },
      damaged: {
        title: 'The download was damaged',
        detail: 'The file "{{file}}" failed its check and was not saved.',
      },
      noSpace: {
        title: 'Not enough storage',
        detail: 'This needs {{needed}} free, and the phone has {{free}}. Nothing was changed.',
      },
      storage: { title: "Couldn't save the download", detail: 'Free some storage on this phone.' },
    },
  },
  {
    checking: 'Verbindung wird aufgebaut\u00a0…',
    tours: 'Touren werden geladen\u00a0…',
    map: 'Karte wird geladen\u00a0…',
    installing: 'Wird gespeichert\u00a0…',
    share: '{{done}} von {{total}}',
    cancelled: { title: 'Download angehalten', detail: 'Er geht an derselben Stelle weiter.' },
    resume: 'Fortsetzen',
    noGuidebook: {
      title: 'Noch kein Tourenführer',
      detail: 'Wetter und Lagebericht gibt es, sobald er geladen ist.',
    },
    failure: {
      offline: {
        title: 'Keine Verbindung',
        detail: 'Downloads starten von selbst, sobald du online bist.',
      },
      connection: {
        title: 'Server nicht erreichbar',
        detail: 'Vielleicht ist der Empfang zu schwach. Was schon da ist, bleibt erhalten.',
      },
      portal: {
        title: 'Dieses Netz verlangt eine Anmeldung',
        detail: 'Melde dich im Browser beim WLAN an oder nutze mobile Daten.',
      },
      server: {
        title: 'Der Server hat eine Störung',
        detail: 'Versuch es in ein paar Minuten erneut.',
      },
      refused: {
        title: de.pro.refused,
        detail:
          'Pro-Touren bleiben so lange gesperrt. Versuch „Käufe wiederherstellen“ in den Einstellungen.',
      },
      appTooOld: {
        title: 'Aktualisiere Firnspur',
        detail: 'Die neuesten Touren brauchen eine neuere Version der App.',
      },
      damaged: {
        title: 'Der Download war beschädigt',
        detail: 'Die Datei „{{file}}“ hat die Prüfung nicht bestanden und wurde nicht gespeichert.',
      },
      noSpace: {
        title: 'Zu wenig Speicher',
        detail: 'Nötig sind {{needed}}, frei sind {{free}}. Es wurde nichts verändert.',
      },
      storage: {
        title: 'Download nicht gespeichert',
        detail: 'Gib auf dem Handy Speicher frei.',
      },
    },
  },
);
