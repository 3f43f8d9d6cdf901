import { fireEvent, screen } from '@testing-library/react-native';

import { createChecklistFile, createWorkbookFile } from '../../../../test/fixtures/workbooks';
import { renderApp } from '../../../../test/render';
import { buildArea, buildPoint, buildProperty } from '../../../../test/server/rows';

const EXISTING_ROW = ['restroom, 2nd floor', 'Floor clean and dry'];

function createDocument(bytes) {
  return { name: 'List.xlsx', size: bytes.length, readBytes: jest.fn(async () => bytes) };
}

async function pickDocument(document) {
  const app = await renderApp({
    route: 'Import',
    params: { propertyId: 'property-1' },
    rows: { properties: [buildProperty()], areas: [buildArea()], points: [buildPoint()] },
  });
  app.adapters.documentPicker.pickDocument.mockResolvedValue(document);
  fireEvent.press(screen.getByText('Choose file'));
  return app;
}

test('the preview tells new from existing areas and points', async () => {
  await pickDocument(createDocument(createChecklistFile([EXISTING_ROW, ['Lift', 'Mirror']])));

  expect(await screen.findByText('Import 1 point')).toBeOnTheScreen();
  expect(screen.getByText('Existing area')).toBeOnTheScreen();
  expect(screen.getByText('Already in this area')).toBeOnTheScreen();
  expect(screen.getByText('New area')).toBeOnTheScreen();
});

test('a file without new points cannot be confirmed', async () => {
  await pickDocument(createDocument(createChecklistFile([EXISTING_ROW])));

  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('names the cause for an .xls file', async () => {
  await pickDocument(createDocument(createWorkbookFile([{ rows: [['Area']] }], 'xls')));

  expect(await screen.findByText(/old \.xls format/)).toBeOnTheScreen();
});

test('refuses a file over 5 MB without reading it', async () => {
  const document = { ...createDocument(new Uint8Array()), size: 900_000_000 };

  await pickDocument(document);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('explains a file that the phone cannot read', async () => {
  const document = createDocument(new Uint8Array(1));
  document.readBytes.mockRejectedValue(new Error('permission denied'));

  await pickDocument(document);

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('a failed import keeps the preview', async () => {
  const { server } = await pickDocument(createDocument(createChecklistFile([['Lift', 'Mirror']])));
  const confirmButton = await screen.findByText('Import 1 point');
  server.isReachable = false;

  fireEvent.press(confirmButton);

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByText('Mirror')).toBeOnTheScreen();
});

test('a slow import does not close the screen that the user has opened meanwhile', async () => {
  const { server } = await pickDocument(createDocument(createChecklistFile([['Lift', 'Mirror']])));
  let respond;
  server.setHandler(
    'POST /properties/property-1/import',
    () => new Promise((resolve) => (respond = resolve)),
  );
  fireEvent.press(await screen.findByText('Import 1 point'));
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Properties'));
  fireEvent.press(await screen.findByText('Add property'));

  respond({ createdPointCount: 1 });

  await screen.findByText('1 point added');
  expect(screen.getByText('New property')).toBeOnTheScreen();
});
