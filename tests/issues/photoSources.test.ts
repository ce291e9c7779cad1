import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createJpeg } from '../../server/tests/support/images';
import { pressButton } from '../support/actions';
import { addPhotos, arrangeIssuesTab } from './issueActions';

async function arrangeForm() {
  const { phone } = await arrangeIssuesTab();
  await pressButton('Report issue');
  return phone;
}

it('keeps the first five of six photos and says so', async () => {
  const phone = await arrangeForm();
  phone.photoLibrary.selection = Array(6).fill(await createJpeg());

  await pressButton('Gallery');

  expect(await screen.findByText(/A report holds 5 photos/)).toBeOnTheScreen();
  expect(phone.fileStorage.files.size).toBe(5);
  expect(phone.photoLibrary.countTemporaryFiles()).toBe(0);
});

it('reports an unreadable picture and keeps the readable one', async () => {
  const phone = await arrangeForm();
  phone.photoLibrary.selection = [Buffer.from('not a picture'), await createJpeg()];

  await pressButton('Gallery');

  expect(await screen.findByText(/couldn't read one of those pictures/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it("deletes a removed photo's file", async () => {
  const phone = await arrangeForm();
  await addPhotos(phone, [100]);

  await pressButton('Remove photo 1');

  await waitFor(() => expect(phone.fileStorage.files.size).toBe(0));
});

it('explains the camera before the prompt, and opens it once allowed', async () => {
  const phone = await arrangeForm();
  phone.cameraPermission.state = 'undetermined';
  await pressButton('Camera');

  await pressButton('Allow camera');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it.each([
  ['Camera', 'denied'],
  ['Camera', 'blocked'],
  ['Gallery', 'denied'],
  ['Gallery', 'blocked'],
] as const)("leads to the phone's settings when %s is %s", async (sourceLabel, state) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
  const phone = await arrangeForm();
  phone.cameraPermission.state = state;
  phone.photoLibrary.permission.state = state;
  await pressButton(sourceLabel);

  await pressButton('Open phone settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("opens the camera on return from the phone's settings", async () => {
  const phone = await arrangeForm();
  phone.cameraPermission.state = 'blocked';
  await pressButton('Camera');
  await screen.findByText(/Camera access is turned off/);

  phone.setForeground(false);
  phone.cameraPermission.state = 'granted';
  phone.setForeground(true);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('opens the gallery once its permission is allowed', async () => {
  const phone = await arrangeForm();
  phone.photoLibrary.permission.state = 'denied';
  phone.photoLibrary.selection = [await createJpeg()];
  await pressButton('Gallery');

  await pressButton('Allow photos');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
