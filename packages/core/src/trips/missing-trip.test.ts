import { expect, test } from 'vitest';
import { aTrip, spot } from '../../../../test/support/trips';
import { missingTrip } from './missing-trip';

const previous = aTrip({ to: spot(0), endLabel: 'Depot' });
const next = (sketch = {}) =>
  aTrip({ at: '14:00', from: spot(10), startLabel: 'Clinic', ...sketch });

test('a jump between trips is offered as an unclassified estimate that fits between them', () => {
  const offer = missingTrip(previous, next());
  expect(offer).toMatchObject({
    startLabel: 'Depot',
    endLabel: 'Clinic',
    isEstimate: true,
    class: 'unclassified',
  });
  expect(offer.meters).toBeCloseTo(13_000, -1);
  expect(previous.endAt < offer.startAt && offer.endAt < next().startAt).toBe(true);
  expect(missingTrip(offer, next())).toBeNull();
});

test('two phones offer it under one id', () => {
  expect(missingTrip(previous, next()).id).toBe(missingTrip(previous, next({ at: '14:01' })).id);
});

test.each([
  ['starts a few streets away', { from: spot(0.8) }],
  ['is a flight away', { day: '2026-03-20', from: spot(1500) }],
  ['no car could reach in time', { at: '09:25', from: spot(30) }],
  ['overlaps the last', { at: '09:05' }],
  ['has no position', { from: undefined }],
  ['was not recorded', { source: 'manual' }],
])('nothing is offered before a trip that %s', (_, sketch) => {
  expect(missingTrip(previous, next(sketch))).toBeNull();
});
