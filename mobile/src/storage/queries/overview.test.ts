import type { Rows } from '../../../../test/server/memoryServer';
import {
  buildArea,
  buildInspection,
  buildPoint,
  buildProperty,
} from '../../../../test/server/rows';
import { openSeededEngine } from '../../../../test/server/seededEngine';
import { getOverview } from './overview';

async function loadOverview(rows: Rows) {
  const engine = await openSeededEngine({
    rows: { properties: [buildProperty()], areas: [buildArea()], points: [buildPoint()], ...rows },
  });
  return engine.read((reader) => getOverview(reader, '2027-01-13', 'member-1'));
}

function buildCompleted(completedAt: string, okCount = 1, deficientCount = 0) {
  return buildInspection({
    id: completedAt,
    status: 'completed',
    completedAt,
    okCount,
    deficientCount,
  });
}

test.each([
  { completedAt: '2026-12-31T22:30:00Z', inspectedCount: 0 },
  { completedAt: '2026-12-31T23:30:00Z', inspectedCount: 1 },
])(
  'an inspection at $completedAt leaves $inspectedCount areas inspected in January',
  async ({ completedAt, inspectedCount }) => {
    const overview = await loadOverview({ inspections: [buildCompleted(completedAt)] });

    expect(overview).toMatchObject({ areaCount: 1, inspectedCount });
  },
);

test("the rate pools this month's completed inspections", async () => {
  const overview = await loadOverview({
    inspections: [
      buildCompleted('2026-12-09T09:00:00Z', 0, 9),
      buildCompleted('2027-01-05T09:00:00Z', 9, 0),
      buildCompleted('2027-01-06T09:00:00Z', 9, 2),
    ],
  });

  expect(overview.complianceRate).toBe(90);
});

test('an area whose points are all deleted is not due', async () => {
  const overview = await loadOverview({ points: [buildPoint({ active: false })] });

  expect(overview).toMatchObject({ areaCount: 0, uninspectedAreas: [{ hasPoints: false }] });
});

test.each<[string, Rows]>([
  ['area', { areas: [buildArea({ active: false })] }],
  ['property', { properties: [buildProperty({ active: false })] }],
])('a deleted %s leaves nothing to inspect or continue', async (_, rows) => {
  const overview = await loadOverview({ ...rows, inspections: [buildInspection()] });

  expect(overview).toMatchObject({ areaCount: 0, uninspectedAreas: [], unfinishedInspections: [] });
});

test("an area is listed once while its inspection has not yet joined a colleague's", async () => {
  const rows = { properties: [buildProperty()], areas: [buildArea()], points: [buildPoint()] };
  const phone = await openSeededEngine({ rows });
  await phone.commands.ratePoint('area-1', { pointId: 'point-1', result: 'ok' });
  phone.server.putRows({ inspections: [buildInspection({ inspectorId: 'member-2' })] });

  await phone.scheduler.pullNow();

  const overview = await phone.read((reader) => getOverview(reader, '2027-01-13', 'member-1'));
  expect(overview.unfinishedInspections).toMatchObject([{ isPending: true, ratedCount: 1 }]);
});

test('a holiday is not a working day to go', async () => {
  const overview = await loadOverview({ holidays: [{ id: 'h', date: '2027-01-18', name: null }] });

  expect(overview.businessDaysLeft).toBe(11);
});
