import { photoRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { PhotoField } from '@/photos';
import { fakeServer, refusal, renderScreen } from '../../test';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///photo.jpg' }] })),
}));

async function addPhoto() {
  const onChange = jest.fn();
  await renderScreen(<PhotoField label="Photo" url={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  return onChange;
}

test('a picked photo is uploaded, with no permission asked for', async () => {
  fakeServer().on(photoRoutes.upload, { url: '/api/v1/photos/a.jpg' });
  const onChange = await addPhoto();
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('/api/v1/photos/a.jpg'));
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("the server's refusal shows at the field", async () => {
  fakeServer().on(photoRoutes.upload, refusal(413, 'too_large', 'That photo is too large.'));
  const onChange = await addPhoto();
  expect(await screen.findByText('That photo is too large.')).toBeVisible();
  expect(onChange).not.toHaveBeenCalled();
});

test('denied access skips the step', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error('User rejected permissions'));
  await addPhoto();
  expect(await screen.findByText(/this step is skipped/)).toBeVisible();
});
