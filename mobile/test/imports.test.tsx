import { useImportFlow } from '@sugarhouse/client/imports/useImportFlow';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from '@/services/pickFile';
import { runtime } from '@/services/runtime';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterAll(() => runtime.queryClient.clear());

test('a picked document reaches the server byte for byte, and its refusal is shown', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const file = new File(Paths.cache, 'sap.xlsx');
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'sap.xlsx', uri: file.uri }] });
  jest.spyOn(runtime, 'syncNow').mockResolvedValue();
  fetch.mockResolvedValue({ ok: false, status: 422, text: async () => '{"message":"sap.xlsx is damaged."}' });

  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  const { result, unmount } = renderHook(useImportFlow, { wrapper });
  const picked = await pickFile();
  await act(() => result.current.choose(picked.name, picked.blob));
  await waitFor(() => expect(result.current.error).toEqual({ message: 'sap.xlsx is damaged.' }), {
    timeout: 40_000,
  });
  expect(JSON.parse(fetch.mock.lastCall[1].body).content).toBe(Buffer.from(bytes).toString('base64'));
  unmount();
});
