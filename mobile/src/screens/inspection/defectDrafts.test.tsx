import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PHOTO } from '../../../../test/fakes/fakeAdapters';
import {
  buildInspectionRows,
  findToggle,
  FLOOR,
  pressButton,
} from '../../../../test/server/checklistFixture';
import { addPhoto, renderSheet, typeNote } from '../../../../test/server/defectSheetFixture';
import { NOW } from '../../../../test/server/rows';

describe('a defect draft', () => {
  it('survives dismissal and a restart', async () => {
    const { restart } = await renderSheet();
    typeNote('Puddle');
    await addPhoto(1);
    await pressButton('Close');

    await restart();
    await pressButton(`${FLOOR}: Draft, not saved yet`);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Puddle');
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('reopens with the pending photo after Android ended the app', async () => {
    const { adapters, restart } = await renderSheet();
    typeNote('Puddle');
    adapters.camera.takePhoto.mockReturnValue(new Promise(() => {}));
    adapters.camera.getPendingPhoto.mockResolvedValueOnce(FAKE_PHOTO);
    await pressButton(/^Add photo/);
    await waitFor(() => expect(adapters.camera.takePhoto).toHaveBeenCalled());

    await restart();

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Puddle');
  });

  it('cannot be edited in a reopened sheet until its photo has been processed', async () => {
    const { adapters } = await renderSheet();
    let deliverPhoto;
    adapters.camera.takePhoto.mockReturnValue(new Promise((resolve) => (deliverPhoto = resolve)));
    await pressButton(/^Add photo/);
    await waitFor(() => expect(adapters.camera.takePhoto).toHaveBeenCalled());
    await pressButton('Close');
    await pressButton(`${FLOOR}: Draft, not saved yet`);
    await screen.findByRole('heading', { name: FLOOR });
    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();

    await act(async () => deliverPhoto(FAKE_PHOTO));

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });

  it('is unchanged by a pull that rates the same point', async () => {
    const { deliverRows } = await renderSheet();
    typeNote('Pudd');

    await deliverRows(buildInspectionRows([{ result: 'deficient', note: 'From another phone' }]));

    await screen.findByText('From another phone', { includeHiddenElements: true });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pudd');
  });

  it('is listed on the overview before any point is rated', async () => {
    await renderSheet();
    typeNote('Puddle');
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Continue: / })).toHaveTextContent(
      /0 of 3 rated.*1 draft/,
    );
  });

  it('continues in a new inspection after a colleague has signed', async () => {
    const { deliverRows } = await renderSheet(buildInspectionRows([{}]));
    typeNote('Puddle');

    await deliverRows(buildInspectionRows([{}, {}, {}], { status: 'completed', completedAt: NOW }));
    await pressButton(/Continue in a new inspection/);
    await pressButton(`${FLOOR}: Draft, not saved yet`);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Puddle');
  });

  it('is deleted by "Discard"', async () => {
    await renderSheet();
    typeNote('Puddle');

    await pressButton('Discard');
    await screen.findByText('Discard your changes?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    await findToggle(FLOOR, 'Deficient', false);
    await waitFor(() => expect(screen.queryByText('Draft, not saved yet')).not.toBeOnTheScreen());
  });

  it('has to be resolved before the inspection is signed', async () => {
    await renderSheet(buildInspectionRows([{}, {}, {}]));
    typeNote('Puddle');
    await pressButton('Close');
    await screen.findByText('Draft, not saved yet');

    await pressButton('Finish');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Puddle');
    expect(screen.getByText(/before you finish/)).toBeOnTheScreen();
  });
});
