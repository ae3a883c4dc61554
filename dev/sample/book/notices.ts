import { idFromName, type SampleBook } from './chapters';

const BLANK = {
  tour_id: '',
  parking_id: '',
  kind: 'other',
  binding: 'no',
  from: '',
  to: '',
  yearly: 'no',
  text_de: '',
  text_en: '',
  checked_on: '',
};

/** The rows of notices.csv. Those without an end are in force on whatever day the app is opened. */
export function noticeRows({ chapters, home }: SampleBook): (typeof BLANK)[] {
  const away = chapters.filter(({ route }) => route.start !== home);
  const closed = away.findLast(({ isFree, route }) => isFree && route.start.isRoadEnd)!.route.start;
  const wooded = away.filter(({ route, survey }) => route.start !== closed && survey.up.treeLineM);
  const free = wooded.filter(({ isFree }) => isFree);
  const locked = wooded.filter(({ isFree }) => !isFree);
  return [
    {
      parking_id: idFromName(closed.name),
      kind: 'road_closed',
      binding: 'yes',
      text_de: `Die Straße nach ${closed.name} ist nach einem Felssturz auf den letzten 1,5 km gesperrt. Beim Schranken parken und 25 Minuten mehr einplanen.`,
      text_en: `The last 1.5 km of the road to ${closed.name} are closed after a rockfall. Park at the barrier and allow 25 minutes more.`,
    },
    {
      tour_id: free[0]!.id,
      kind: 'wildlife',
      text_de:
        'An der Waldgrenze leben Birkhühner. Bitte in einer Spur bleiben und die Dämmerung meiden.',
      text_en:
        'Black grouse live at the tree line. Please keep to one track and avoid dawn and dusk.',
    },
    {
      tour_id: free[1]!.id,
      kind: 'wildlife',
      binding: 'yes',
      from: '2025-12-20',
      to: '2026-04-30',
      yearly: 'yes',
      checked_on: '2025-12-01',
      text_de: 'Wildruhezone: Der Wald darf nur auf der beschilderten Route durchquert werden.',
      text_en: 'Wildlife sanctuary: the forest may be crossed only on the signposted route.',
    },
    {
      tour_id: locked[2]!.id,
      text_de:
        'Nach einem Windwurf liegen im Wald Stämme quer. Die Umgehung ist mit Bändern markiert.',
      text_en:
        'Storm-felled trunks block the way through the forest. The detour is marked with tape.',
    },
    {
      tour_id: locked[9]!.id,
      kind: 'wildlife',
      binding: 'yes',
      from: '2025-11-15',
      to: '2026-05-15',
      yearly: 'yes',
      text_de:
        'Rund um die Rotwildfütterung gilt ein Betretungsverbot. Die Tafeln zeigen die Grenze.',
      text_en: 'Entry is forbidden around the red deer feeding station. Signs mark the boundary.',
    },
  ].map((row) => ({ ...BLANK, ...row }));
}
