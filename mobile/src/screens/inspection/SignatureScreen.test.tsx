import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildInspectionRows,
  createFillableDisk,
  pressButton,
  renderChecklist,
} from '../../../../test/server/checklistFixture';
import { buildArea, buildPoint, buildProperty, NOW } from '../../../../test/server/rows';

const MANAGER_PAD = 'Your signature';
const CONTACT_PAD = 'Signature of the on-site contact';
const DEFECT = { result: 'deficient', note: 'Puddle' };
const LATER_DEFECT = { ...DEFECT, ratedAt: '2027-01-13T08:30:00.000Z' };

async function renderSignature(rows = {}, options?) {
  const app = await renderChecklist({ ...buildInspectionRows([DEFECT, {}, {}]), ...rows }, options);
  await pressButton('Finish');
  await screen.findByLabelText(MANAGER_PAD);
  return app;
}

const sign = (padLabel) => fireEvent.press(screen.getByLabelText(padLabel));

async function completeAndGetChange(server) {
  await pressButton('Complete inspection');
  await waitFor(() => expect(server.changes).toHaveLength(1));
  return server.changes[0];
}

it('summarizes the result and the due date', async () => {
  await renderSignature();

  expect(screen.getByText('2 satisfactory, 1 deficient')).toBeOnTheScreen();
  expect(screen.getByText('66.7%')).toBeOnTheScreen();
  expect(await screen.findByText('1 task, due Thursday 14 Jan')).toBeOnTheScreen();
});

it('no longer offers to undo "Rate the rest satisfactory"', async () => {
  await renderChecklist();
  await pressButton('More actions');
  await pressButton('Rate the rest satisfactory');
  await screen.findByText('Undo');

  await pressButton('Finish');

  await screen.findByLabelText(MANAGER_PAD);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it("requires the manager's signature, also after it was cleared", async () => {
  await renderSignature();
  sign(MANAGER_PAD);
  await pressButton(`${MANAGER_PAD}: Clear`);

  await pressButton('Complete inspection');

  expect(await screen.findByText('Please sign to complete the inspection.')).toBeOnTheScreen();
});

it('requires the name of a contact who signed, and completes once it is entered', async () => {
  const { server } = await renderSignature();
  sign(MANAGER_PAD);
  sign(CONTACT_PAD);
  await pressButton('Complete inspection');
  await screen.findByText('Enter the name of the person who signed.');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Eva Lang');
  const change = await completeAndGetChange(server);

  expect(change.contactName).toBe('Eva Lang');
  expect(server.uploadedKeys.sort()).toEqual(
    [change.managerSignatureKey, change.contactSignatureKey].sort(),
  );
});

it('requires the signature of a named contact, and completes once the name is deleted', async () => {
  const { server } = await renderSignature();
  sign(MANAGER_PAD);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Eva Lang');
  await pressButton('Complete inspection');
  await screen.findByText('Ask the contact to sign, or delete the name.');

  fireEvent.changeText(screen.getByLabelText('Name'), '');

  expect(await completeAndGetChange(server)).toMatchObject({
    contactName: null,
    contactSignatureKey: null,
  });
});

it('signs the ratings that were shown when another phone changes one', async () => {
  const { server, deliverRows } = await renderSignature();
  sign(MANAGER_PAD);

  await deliverRows(buildInspectionRows([DEFECT, LATER_DEFECT, {}]));
  await screen.findByText('This inspection has changed');
  const { ratings } = await completeAndGetChange(server);

  expect(ratings.map(({ result }) => result)).toEqual(['deficient', 'ok', 'ok']);
});

it('warns when another phone has already signed', async () => {
  const { deliverRows } = await renderSignature();
  const completion = { status: 'completed', completedAt: NOW, inspectorName: 'Tom Keller' };

  await deliverRows(buildInspectionRows([DEFECT, {}, {}], completion));

  expect(await screen.findByText(/^Tom Keller has already signed/)).toBeOnTheScreen();
});

it('restores a signature after a restart', async () => {
  const { server, restart } = await renderSignature();
  sign(MANAGER_PAD);
  await pressButton('Back');

  await restart();
  await pressButton('Finish');

  expect(await completeAndGetChange(server)).toMatchObject({ type: 'completeInspection' });
});

it('does not restore a signature under changed ratings', async () => {
  const { deliverRows } = await renderSignature();
  sign(MANAGER_PAD);
  await pressButton('Back');

  await deliverRows(buildInspectionRows([DEFECT, LATER_DEFECT, {}]));
  await waitFor(() => expect(screen.getAllByText('Puddle')).toHaveLength(2));
  await pressButton('Finish');

  await screen.findByLabelText(MANAGER_PAD);
  expect(screen.queryByText('Clear')).not.toBeOnTheScreen();
});

it('stays open with the signature after a failed write', async () => {
  const disk = createFillableDisk();
  await renderSignature({}, { adapters: disk.adapters });
  sign(MANAGER_PAD);
  await screen.findByText('Clear');
  disk.fillDisk();

  await pressButton('Complete inspection');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Clear')).toBeOnTheScreen();
});

describe('confirmation', () => {
  it("opens the property's next due area", async () => {
    const { deliverRows } = await renderSignature();
    await deliverRows({
      areas: [buildArea({ id: 'area-2', name: 'Stairwell A', sortIndex: 1 })],
      points: [buildPoint({ id: 'point-9', areaId: 'area-2', label: 'Steps swept' })],
    });
    sign(MANAGER_PAD);
    await pressButton('Complete inspection');

    await pressButton('Next: Stairwell A');

    expect(await screen.findByText('Steps swept')).toBeOnTheScreen();
  });

  it('warns that the tasks reach nobody when the property has no foreman', async () => {
    await renderSignature({ properties: [buildProperty({ defaultForemanId: null })] });
    sign(MANAGER_PAD);

    await pressButton('Complete inspection');

    expect(await screen.findByText('This property has no foreman')).toBeOnTheScreen();
  });

  it('leaves an unsynced inspection visible on the overview', async () => {
    const { server } = await renderSignature();
    server.isReachable = false;
    sign(MANAGER_PAD);
    await pressButton('Complete inspection');

    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /^1 inspection completed/ }),
    ).toHaveTextContent(/Not synced/);
  });

  it('updates the overview below it before the user returns', async () => {
    const { server } = await renderSignature();
    server.isReachable = false;
    sign(MANAGER_PAD);

    await pressButton('Complete inspection');

    expect(
      await screen.findByText(/^1 inspection completed/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('disables the PDF until the inspection has synced', async () => {
    const { server } = await renderSignature();
    server.isReachable = false;
    sign(MANAGER_PAD);

    await pressButton('Complete inspection');

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeDisabled();
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });
});
