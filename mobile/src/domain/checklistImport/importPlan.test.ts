import { createChecklistFile } from '../../../../test/fixtures/workbooks';
import { planImport } from './importPlan';
import { parseChecklist } from './parseChecklist';

test('separates new points from existing, duplicate and invalid rows', () => {
  const checklist = parseChecklist(
    createChecklistFile([
      ['hall', 'FLOOR'],
      ['hall', 'Door'],
      ['hall', 'Door'],
      ['Lift', 'Floor'],
      ['Lift'],
    ]),
  );

  const plan = planImport(checklist, [{ name: 'Hall', labels: ['Floor'] }]);

  expect(plan).toMatchObject({
    areas: [
      {
        isNew: false,
        points: [{ status: 'existing' }, { status: 'new' }, { status: 'duplicate' }],
      },
      { isNew: true, points: [{ status: 'new' }] },
    ],
    newPointCount: 2,
    skippedRowCount: 3,
  });
});
