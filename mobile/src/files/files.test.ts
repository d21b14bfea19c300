import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { pickFile, saveFile, shareText } from '.';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder: string, name: string) => ({ uri: `${folder}/${name}`, write: mockWrite })),
}));

test('a download reaches the share sheet byte for byte', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);
  await saveFile({ name: 'money.csv', type: 'text/csv', content: bytes.buffer });
  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/money.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('so does text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareText('Padel at 18:00');
  expect(share).toHaveBeenCalledWith({ message: 'Padel at 18:00' });
});

test('closing the file picker picks nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
