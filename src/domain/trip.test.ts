import { findTripChanges } from './trip';

const SEEN = { seenTotal: 90, seenClosureIds: ['road'] };

test('a total that moves by less than 5 is no change', () => {
  expect(findTripChanges(SEEN, { ...SEEN, seenTotal: 86 })).toBeNull();
});

test.each([85, 95])('a total of %i is a change from 90', (seenTotal) => {
  expect(findTripChanges(SEEN, { ...SEEN, seenTotal })?.total).toEqual({ from: 90, to: seenTotal });
});

test('new and lifted closures are told apart', () => {
  expect(findTripChanges(SEEN, { ...SEEN, seenClosureIds: ['trail'] })).toEqual({
    total: null,
    newClosureIds: ['trail'],
    liftedClosureCount: 1,
  });
});

test('closures that become unknown are not reported as lifted', () => {
  expect(findTripChanges(SEEN, { ...SEEN, seenClosureIds: null })).toBeNull();
});

test('closures that were unknown at planning are new', () => {
  expect(findTripChanges({ ...SEEN, seenClosureIds: null }, SEEN)?.newClosureIds).toEqual(['road']);
});
