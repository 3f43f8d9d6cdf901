import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('text goes to the system share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('https://api.reinblick.test/f/token');

  expect(share).toHaveBeenCalledWith({ message: 'https://api.reinblick.test/f/token' });
});

test('a file is shared with its MIME type', async () => {
  await sharing.shareFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});

test('Android opens a file in a viewer that may read its content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://files/report.pdf');
  jest.mocked(startActivityAsync).mockResolvedValueOnce({ resultCode: 0 });

  await sharing.openFile('file:///report.pdf', 'application/pdf');

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://files/report.pdf',
    type: 'application/pdf',
    flags: 1,
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('Android shares a file for which no viewer is installed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await sharing.openFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});

test('iOS opens a file in the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.openFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
  expect(startActivityAsync).not.toHaveBeenCalled();
});
