import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { clearImageCache, RemoteImage } from '../../src/platform/RemoteImage';

jest.mock('expo-image', () => ({
  Image: Object.assign(
    jest.fn(() => null),
    { clearMemoryCache: jest.fn() },
  ),
}));

const props = {
  url: 'https://foyer.example.edu/photos/e81',
  accessToken: 'token-1',
  contentFit: 'cover',
  onError: jest.fn(),
};

const getImageProps = () => Image.mock.lastCall[0];

test('sends the access token as a bearer header', () => {
  render(<RemoteImage {...props} />);

  expect(getImageProps().source).toEqual({
    uri: props.url,
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('caches the photo in memory only', () => {
  render(<RemoteImage {...props} />);

  expect(getImageProps().cachePolicy).toBe('memory');
});

test('keeps the same source across renders', () => {
  const { rerender } = render(<RemoteImage {...props} />);
  const { source } = getImageProps();

  rerender(<RemoteImage {...props} onError={jest.fn()} />);

  expect(getImageProps().source).toBe(source);
});

test("discards the previous resident's photo when the URL changes", () => {
  const { rerender } = render(<RemoteImage {...props} />);
  const { recyclingKey } = getImageProps();

  rerender(
    <RemoteImage {...props} url="https://foyer.example.edu/photos/e82" />,
  );

  expect(getImageProps().recyclingKey).not.toBe(recyclingKey);
});

test('clearImageCache empties the memory cache', async () => {
  await clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});
