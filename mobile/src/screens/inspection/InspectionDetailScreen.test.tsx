import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import {
  buildChecklistRows,
  buildInspectionRows,
  FLOOR,
  pressButton,
  TAPS,
} from '../../../../test/server/checklistFixture';
import { buildTask, NOW } from '../../../../test/server/rows';

const ROUTE = { route: 'InspectionDetail', params: { inspectionId: 'inspection-1' } };
const COMPLETED = buildInspectionRows([{ result: 'deficient', note: 'Puddle' }, {}, {}], {
  status: 'completed',
  completedAt: NOW,
  managerSignatureKey: 'signature-1',
  contactName: 'Eva Lang',
  contactSignatureKey: 'signature-2',
});

it('shows ratings and signers from the phone, with no toggle and no request', async () => {
  const { server } = await renderApp({ ...ROUTE, rows: buildChecklistRows(COMPLETED) });

  expect(await screen.findByLabelText(`${FLOOR}: Deficient`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`${TAPS}: Satisfactory`)).toBeOnTheScreen();
  expect(screen.getByText('Eva Lang')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  expect(server.listRequests('GET /inspections/inspection-1')).toEqual([]);
});

it("opens a defect's task", async () => {
  await renderApp({ ...ROUTE, rows: buildChecklistRows({ ...COMPLETED, tasks: [buildTask()] }) });

  await pressButton(/Open task/);

  expect(await screen.findByText('Puddle under the basin')).toBeOnTheScreen();
});

it('loads an older inspection from the server on retry', async () => {
  const { server } = await renderApp(ROUTE);
  await screen.findByText('That didn’t load');
  const detail = { inspection: COMPLETED.inspections[0], ratings: COMPLETED.ratings, tasks: [] };
  server.setHandler('GET /inspections/inspection-1', () => detail);

  await pressButton('Try again');

  expect(await screen.findByText('Puddle')).toBeOnTheScreen();
});
