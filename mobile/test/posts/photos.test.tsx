import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import { choosePhotos } from '@/lib/photos/choose';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

// A photo's address is its size, such as `4000x3000`.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      if (uri.startsWith('data:')) throw new Error('Could not load the image');
      let [width, height] = uri.split('x').map(Number);
      const reshape = (size) => ({ width, height } = size);
      const saveAsync = async ({ format }) => ({
        uri: `${width}x${height}${format === 'png' ? '.png' : ''}`,
      });
      const renderAsync = async () => ({ width, height, saveAsync, release() {} });
      return { crop: reshape, resize: reshape, renderAsync, release() {} };
    },
  },
}));

const permit = (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
};
const photosOf = (...uris) => uris.map((uri) => ({ uri }));
const pick = (...uris) =>
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: photosOf(...uris) });

function open(photos) {
  const onChange = jest.fn();
  renderScreen(<PhotoPicker label="Photos" limit={6} photos={photos} onChange={onChange} />);
  return onChange;
}

beforeEach(() => permit(true));

test('photos are shrunk to 2,048 pixels, never enlarged, and cropped for an avatar', async () => {
  pick('4032x3024', '3024x4032', '640x480');
  expect(await choosePhotos('library', { limit: 6 })).toEqual({
    photos: photosOf('2048x1536', '1536x2048', '640x480'),
    problem: null,
  });
  expect(await choosePhotos('library', { square: true })).toEqual({
    photos: photosOf('2048x2048'),
    problem: 'tooMany',
  });
});

test('a picture that may be transparent is not made a JPEG, which would turn it black', async () => {
  const assets = ['png', 'webp', 'heic'].map((type) => ({
    uri: '4096x4096',
    mimeType: `image/${type}`,
  }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  expect((await choosePhotos('library', { limit: 6 })).photos).toEqual(
    photosOf('2048x2048.png', '2048x2048.png', '2048x2048'),
  );
});

test('a damaged file is named, and the others are kept', async () => {
  const assets = [{ uri: 'data:,list', fileName: 'IMG_2.jpg' }, { uri: '10x10' }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  const onChange = open([]);
  await press('Add photos');
  await press('Choose from library');
  await screen.findByText(/^IMG_2.jpg was left out/);
  expect(onChange).toHaveBeenCalledWith(photosOf('10x10'));
});

test('a photo that was taken while Android ended the app is offered again', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: photosOf('10x10') });
  const onChange = open([]);
  await press('Add photos');
  await press(/before the app closed/);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(photosOf('10x10')));
});

test('the library opens whatever was refused', async () => {
  permit(false);
  pick('10x10');
  expect((await choosePhotos('library')).photos).toEqual(photosOf('10x10'));
});

const REJECTED = Object.assign(new Error('User rejected permissions'), {
  code: 'ERR_USER_REJECTED_PERMISSIONS',
});

test.each([
  ['Take a photo', /use the camera/, () => permit(false)],
  [
    'Take a photo',
    /use the camera/,
    () => ImagePicker.launchCameraAsync.mockRejectedValueOnce(REJECTED),
  ],
  [
    'Choose from library',
    /see your photos/,
    () => ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(REJECTED),
  ],
])('when "%s" is denied, a message links to the settings (%#)', async (source, message, deny) => {
  deny();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openSettings.mockClear();
  const onChange = open([]);
  await press('Add photos');
  await press(source);
  await screen.findByText(message);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('only as many photos are added as there is room for', async () => {
  const five = photosOf('a', 'b', 'c', 'd', 'e');
  pick('10x10', '20x20');
  const onChange = open(five);
  await press('Add photos');
  await press('Choose from library');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith([...five, { uri: '10x10' }]));
});

test('a photo can be moved without dragging', async () => {
  const onChange = open(photosOf('a', 'b', 'c'));
  await press('Photo 3 of 3');
  await press('Make it the cover');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(photosOf('c', 'a', 'b')), {
    timeout: 5000,
  });
});
