import { bilingual } from '../bilingual';
import { common } from './common';

const { en, de } = common;

export const paywall = bilingual(
  {
    title: 'Firnspur Pro',
    headline: 'The whole guidebook',
    benefits: {
      tours: 'All {{total}} tours instead of {{free}}',
      texts: 'Ascent, descent and parking, as the guide describes them',
      offline: 'Every route on the map, offline too',
    },
    plans: 'Subscription',
    plan: { monthly: 'Monthly', yearly: 'Yearly' },
    per: { monthly: 'per month', yearly: 'per year' },
    buy: { monthly: 'Subscribe for {{price}} a month', yearly: 'Subscribe for {{price}} a year' },
    loading: 'Loading prices…',
    restore: en.pro.restore,
    active: 'Pro is active',
    activeDetail: 'Every tour is unlocked.',
    unavailable: 'The store is unavailable',
    unavailableDetail: 'Check your connection. Nothing has changed.',
    notice: {
      failed: {
        title: "The store didn't confirm the purchase",
        detail: 'Try again. If you were charged, "Restore purchases" unlocks Pro.',
      },
      pending: {
        title: 'The purchase awaits approval',
        detail: 'Pro unlocks by itself once the store confirms it.',
      },
      restored: { title: 'Subscription restored', detail: 'The store has confirmed it.' },
      nothing: {
        title: en.pro.notFound,
        detail: 'Use the store account that you subscribed with.',
      },
      unreachable: {
        title: "Couldn't reach the store",
        detail: 'Check your connection and try again.',
      },
      unconfirmed: {
        title: en.pro.unconfirmed,
        detail: "If it has renewed, there's no need to buy again.",
      },
      refused: {
        title: en.pro.refused,
        detail: 'Try "Restore purchases" before you buy again.',
      },
    },
    renewal: {
      ios: 'Renews automatically at the same price, billed to your Apple Account. Cancel any time in your App Store subscriptions, at least 24 hours before the period ends.',
      android:
        'Renews automatically at the same price, billed through Google Play. Cancel any time in your Google Play subscriptions, before the period ends.',
    },
    staysFree_one: 'Without Pro, {{count}} tour, the map, the weather and the bulletin stay free.',
    staysFree_other:
      'Without Pro, {{count}} tours, the map, the weather and the bulletin stay free.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  {
    title: 'Firnspur Pro',
    headline: 'Der ganze Tourenführer',
    benefits: {
      tours: 'Alle {{total}} Touren statt {{free}}',
      texts: 'Aufstieg, Abfahrt und Parkplatz, vom Bergführer beschrieben',
      offline: 'Jede Route auf der Karte, auch ohne Empfang',
    },
    plans: 'Abo',
    plan: { monthly: 'Monatlich', yearly: 'Jährlich' },
    per: { monthly: 'pro Monat', yearly: 'pro Jahr' },
    buy: {
      monthly: 'Für {{price}} pro Monat abonnieren',
      yearly: 'Für {{price}} pro Jahr abonnieren',
    },
    loading: 'Preise werden geladen\u00a0…',
    restore: de.pro.restore,
    active: 'Pro ist aktiv',
    activeDetail: 'Alle Touren sind freigeschaltet.',
    unavailable: 'Der Store ist nicht verfügbar',
    unavailableDetail: 'Prüf deine Verbindung. Es hat sich nichts geändert.',
    notice: {
      failed: {
        title: 'Der Store hat den Kauf nicht bestätigt',
        detail:
          'Versuch es erneut. Falls abgebucht wurde, schaltet „Käufe wiederherstellen“ Pro frei.',
      },
      pending: {
        title: 'Der Kauf wartet auf Freigabe',
        detail: 'Pro wird freigeschaltet, sobald der Store ihn bestätigt.',
      },
      restored: { title: 'Abo wieder\u00adhergestellt', detail: 'Der Store hat es bestätigt.' },
      nothing: {
        title: de.pro.notFound,
        detail: 'Nutze das Store-Konto, mit dem du abonniert hast.',
      },
      unreachable: {
        title: 'Store nicht erreichbar',
        detail: 'Prüf deine Verbindung und versuch es erneut.',
      },
      unconfirmed: {
        title: de.pro.unconfirmed,
        detail: 'Wurde es verlängert, musst du nicht neu kaufen.',
      },
      refused: {
        title: de.pro.refused,
        detail: 'Versuch „Käufe wiederherstellen“, bevor du neu kaufst.',
      },
    },
    renewal: {
      ios: 'Verlängert sich automatisch zum selben Preis, abgerechnet über deinen Apple Account. Jederzeit kündbar in deinen App-Store-Abos, spätestens 24 Stunden vor Ablauf.',
      android:
        'Verlängert sich automatisch zum selben Preis, abgerechnet über Google Play. Jederzeit vor Ablauf kündbar in deinen Google-Play-Abos.',
    },
    staysFree_one: 'Ohne Pro bleiben {{count}} Tour, Karte, Wetter und Lagebericht gratis.',
    staysFree_other: 'Ohne Pro bleiben {{count}} Touren, Karte, Wetter und Lagebericht gratis.',
    terms: 'Nutzungs\u00adbedingungen',
    privacy: 'Datenschutz\u00aderklärung',
  },
);
