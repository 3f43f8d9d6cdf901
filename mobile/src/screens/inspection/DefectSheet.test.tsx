import { screen, waitFor } from '@testing-library/react-native';

import { FAKE_PHOTO } from '../../../../test/fakes/fakeAdapters';
import {
  buildInspectionRows,
  createFillableDisk,
  pressButton,
} from '../../../../test/server/checklistFixture';
import { addPhoto, renderSheet, typeNote } from '../../../../test/server/defectSheetFixture';
import { buildPoint } from '../../../../test/server/rows';

async function saveAndGetChange(server) {
  await pressButton('Save defect');
  await waitFor(() => expect(server.changes.at(-1)?.type).toBe('ratePoint'));
  return server.changes.at(-1);
}

describe('saving', () => {
  it('is blocked with neither photo nor note', async () => {
    await renderSheet();
    typeNote('  ');

    await pressButton('Save defect');

    expect(await screen.findByText('Add a photo or a note.')).toBeOnTheScreen();
  });

  it('stores the photo and the trimmed note', async () => {
    const { server } = await renderSheet();
    await addPhoto(1);
    typeNote(' Puddle ');

    const change = await saveAndGetChange(server);

    expect(server.uploadedKeys).toHaveLength(1);
    expect(change).toMatchObject({
      result: 'deficient',
      note: 'Puddle',
      photoKeys: server.uploadedKeys,
    });
  });

  it('keeps the sheet and the note after a failed write', async () => {
    const disk = createFillableDisk();
    await renderSheet({}, { adapters: disk.adapters });
    typeNote('Puddle');
    disk.fillDisk();

    await pressButton('Save defect');

    expect(await screen.findByText(/^Not saved\. /)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Puddle');
  });

  it('previews a due date that skips holidays', async () => {
    await renderSheet({ holidays: [{ id: 'holiday-1', date: '2027-01-14', name: null }] });

    expect(await screen.findByText('Becomes a task, due Friday 15 Jan')).toBeOnTheScreen();
  });
});

it("fills the note from the point's recent notes and the common defects", async () => {
  await renderSheet({ points: [buildPoint({ recentNotes: ['Behind the door'] })] });

  await pressButton('Behind the door');
  await pressButton('Limescale');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Behind the door, Limescale');
});

describe('photos', () => {
  it('offers no sixth photo', async () => {
    await renderSheet();

    for (const number of [1, 2, 3, 4, 5]) await addPhoto(number);

    expect(screen.queryByText('Add photo')).not.toBeOnTheScreen();
  });

  it('removes a photo together with its marks', async () => {
    const marks = [
      {
        kind: 'arrow',
        points: [
          { x: 0, y: 0 },
          { x: 1, y: 1 },
        ],
      },
    ];
    const defect = {
      result: 'deficient',
      photoKeys: ['photo-1', 'photo-2'],
      photoMarks: { 'photo-1': marks },
    };
    const { server } = await renderSheet(buildInspectionRows([defect]));

    await pressButton('Remove photo 1');
    await pressButton('Remove');
    await screen.findByText('1 of 5');

    const { photoKeys, photoMarks } = await saveAndGetChange(server);
    expect({ photoKeys, photoMarks }).toEqual({ photoKeys: ['photo-2'], photoMarks: {} });
  });

  it('explains denied permission and links to the settings', async () => {
    const { adapters } = await renderSheet();
    adapters.camera.requestPermission.mockResolvedValue('blocked');

    await pressButton(/^Add photo/);
    await pressButton(/Open settings/);

    expect(adapters.camera.takePhoto).not.toHaveBeenCalled();
    expect(adapters.camera.openSettings).toHaveBeenCalled();
  });

  it('refuses a zero-byte photo and takes it again', async () => {
    const { adapters } = await renderSheet();
    adapters.camera.takePhoto.mockResolvedValueOnce({
      ...FAKE_PHOTO,
      uri: 'data:image/jpeg;base64,',
    });

    await pressButton(/^Add photo/);
    await pressButton(/Take it again/);

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    expect(screen.queryByText('The photo was not added')).not.toBeOnTheScreen();
  });
});
