import type { Tour } from '@core/content/tour';
import fc from 'fast-check';
import { anEdition, aNotice, aTour, mapFiles } from '../builders';

const tour = (id: string, isFree: boolean, revision: string, photoCredit = 'first'): Tour => {
  const plain = aTour({ id, isFree, revision, name: `${id} ${revision}` });
  return { ...plain, photo: { ...plain.photo!, credit: photoCredit } };
};

const first = [
  tour('a', true, '1'),
  tour('b', true, '1'),
  tour('c', false, '1'),
  tour('d', false, '1'),
];
const reworded = [
  tour('a', true, '2', 'second'),
  first[1]!,
  tour('c', false, '2', 'second'),
  first[3]!,
];
const reshuffled = [
  tour('a', false, '3'),
  tour('c', true, '3'),
  tour('d', false, '3'),
  tour('e', false, '3'),
];

/** Texts and photos change, then only a notice; tours come, go and change sides; a rollback. */
export const HISTORY_EDITIONS = [
  anEdition({ tours: first, map: true }),
  anEdition({ tours: reworded, map: true }),
  anEdition({ tours: reworded, map: true, notices: [aNotice({ tourIds: ['a'] })] }),
  anEdition({ tours: reshuffled, map: mapFiles('redrawn') }),
  anEdition({ tours: first }),
];

const share = fc.nat(999).map((thousandths) => thousandths / 1000);
const tourId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const named = (name: string, ...values: fc.Arbitrary<unknown>[]) =>
  fc.tuple(fc.constant(name), ...values);
const often = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ weight, arbitrary });
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 2 });

const action = fc.oneof(
  often(2, named('restart')),
  often(4, named('publish')),
  often(3, named('buy')),
  named('lapse'),
  named('star', tourId),
  named('openTour', tourId),
  named('deleteData'),
  named('downloadAll'),
  named('jumpClock', fc.constantFrom(-400, -2, 1, 40)),
);

const networkFault = fc.oneof(
  often(3, named('cut', share, fc.constantFrom(undefined, 'reset', 'silence'))),
  often(3, named('flipBit', share)),
  often(2, named('status', fc.constantFrom(404, 416, 500, 503))),
  named('page', fc.constantFrom(200, 403), fc.constantFrom('text/html', 'application/zip')),
  named('ignoreRange'),
  named('hang'),
  named('verifier', fc.constantFrom('refusing', 'down')),
  often(2, named('meanwhile', fc.constantFrom('publish', 'cancel', 'deleteData', 'loseSignal'))),
);

const step = fc.record({
  action,
  online: fc.nat(5).map((value) => value < 5),
  network: sometimes(fc.record({ atRequest: fc.nat(6), fault: networkFault })),
  storage: sometimes(
    fc.record({
      atWrite: fc.nat(45),
      fault: fc.constantFrom('kill', 'diskFull'),
      /** A star that is tapped just before. */
      star: sometimes(tourId),
    }),
  ),
});

/** What a user, the guide and bad luck may do to a phone. */
export const syncHistories = fc.noBias(
  fc.array(step, { minLength: 1, maxLength: 12, size: 'max' }),
);
