import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('text goes to the system share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('https://api.reinblick.test/f/token');

  expect(share).toHaveBeenCalledWith({ message: 'https://api.reinblick.test/f/token' });
});

test('a file is shared with its MIME type', async () => {
  await sharing.shareFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});
