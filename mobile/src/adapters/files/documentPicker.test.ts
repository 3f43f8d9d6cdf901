import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked document has its size although the provider reports none', async () => {
  const file = new File(Paths.cache, 'copy');
  file.write(new Uint8Array([80, 75]));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Raumbuch.xlsx', uri: file.uri }],
  });

  const document = await documentPicker.pickDocument(['*/*']);

  expect(document).toMatchObject({ name: 'Raumbuch.xlsx', size: 2 });
  expect(await document.readBytes()).toEqual(new Uint8Array([80, 75]));
});

test('only iOS copies the document into the cache', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await documentPicker.pickDocument(['*/*']);

  const copyToCacheDirectory = Platform.select({ ios: true, android: false });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['*/*'], copyToCacheDirectory });
});

test('cancelling returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument(['*/*'])).toBeNull();
});
