import { findNextDueArea } from './inspection';

const MONTH = '2027-01';
const DUE = { pointCount: 3, isInProgress: false, lastCompletedAt: '2026-12-09T08:00:00.000Z' };
const INSPECTED = { ...DUE, lastCompletedAt: '2027-01-13T08:00:00.000Z' };

it.each([
  ['the following area', [DUE, INSPECTED, DUE], 'area-2'],
  ['an earlier area after the last', [DUE, INSPECTED, INSPECTED], 'area-0'],
  ['a due area that is in progress', [DUE, INSPECTED, { ...DUE, isInProgress: true }], 'area-2'],
  ['no area without points', [INSPECTED, INSPECTED, { ...DUE, pointCount: 0 }], undefined],
])('findNextDueArea returns %s', (_name, progressByIndex, expectedId) => {
  const areas = progressByIndex.map((progress, index) => ({ ...progress, id: `area-${index}` }));

  expect(findNextDueArea(areas, 'area-1', MONTH)?.id).toBe(expectedId);
});
