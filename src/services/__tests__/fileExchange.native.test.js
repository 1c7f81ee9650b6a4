import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from '../fileExchange.js';

// The preset backs expo-file-system with the in-memory file system that the package ships.

describe('shareFile', () => {
  test('shares a JSON file from the cache directory', async () => {
    await fileExchange.shareFile({ name: 'shared.json', text: '{"notes":"Café"}' });

    const file = new File(Paths.cache, 'shared.json');
    expect(await file.text()).toBe('{"notes":"Café"}');
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('overwrites an earlier file with the same name', async () => {
    await fileExchange.shareFile({ name: 'repeated.json', text: '[1, 2, 3]' });

    await fileExchange.shareFile({ name: 'repeated.json', text: '[]' });

    expect(await new File(Paths.cache, 'repeated.json').text()).toBe('[]');
  });

  test('rejects if the share sheet cannot open', async () => {
    const error = new Error('Another share request is in progress.');
    shareAsync.mockRejectedValueOnce(error);

    await expect(fileExchange.shareFile({ name: 'failed.json', text: '[]' })).rejects.toBe(error);
  });
});

describe('pickFile', () => {
  test('resolves to null if the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await fileExchange.pickFile()).toBeNull();
  });

  test('returns the original name with the size and text of the cached copy', async () => {
    const cachedCopy = new File(Paths.cache, 'cached-copy.json');
    cachedCopy.create();
    cachedCopy.write('"é"');
    getDocumentAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ name: 'log.json', uri: cachedCopy.uri }],
    });

    const pickedFile = await fileExchange.pickFile();

    expect(pickedFile).toMatchObject({ name: 'log.json', sizeBytes: 4 });
    expect(await pickedFile.readText()).toBe('"é"');
  });
});
