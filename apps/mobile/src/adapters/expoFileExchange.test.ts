import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { expoFileExchange } from './expoFileExchange';

const mockFile = { size: 100, text: jest.fn(async () => '{}'), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'file:///cache/picked' }] })),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('names a shared file’s type for both platforms', async () => {
  await expoFileExchange.shareFile({ uri: 'file:///a.json', name: 'a.json', mimeType: 'application/json' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('reads the picked file and deletes its cached copy', async () => {
  expect(await expoFileExchange.pickTextFile(100)).toEqual({ status: 'picked', text: '{}' });
  expect(mockFile.delete).toHaveBeenCalled();
});

it('does not read a file over the limit', async () => {
  expect(await expoFileExchange.pickTextFile(99)).toEqual({ status: 'tooLarge' });
  expect(mockFile.text).not.toHaveBeenCalled();
});

it('reports a file that is not text', async () => {
  mockFile.text.mockRejectedValueOnce(new Error('The text encoding cannot be determined'));

  expect(await expoFileExchange.pickTextFile(100)).toEqual({ status: 'unreadable' });
});

it('reports a cloud file that the picker cannot download', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('The input stream was null'));

  expect(await expoFileExchange.pickTextFile(100)).toEqual({ status: 'unreadable' });
});

it('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await expoFileExchange.pickTextFile(100)).toEqual({ status: 'cancelled' });
});
