import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import { choosePhotos } from '@/lib/photos/choose';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

// A photo's address is its size, such as `4000x3000`.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split('x').map(Number);
      const reshape = (size) => ({ width, height } = size);
      const saveAsync = async () => ({ uri: `${width}x${height}` });
      const renderAsync = async () => ({ width, height, saveAsync, release() {} });
      return { crop: reshape, resize: reshape, renderAsync, release() {} };
    },
  },
}));

const permit = (granted) => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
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

test.each([
  ['Choose from library', /see your photos/],
  ['Take a photo', /use the camera/],
])('when "%s" is denied, a message links to the settings', async (source, message) => {
  permit(false);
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
