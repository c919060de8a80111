import { resolvePhotoUrl } from '../../src/services/api/photo-url';

const API_BASE_URL = 'https://foyer.example.edu';

test.each(['thumbnail', 'full'])('requests the %s size', size => {
  const url = resolvePhotoUrl(`${API_BASE_URL}/photos/e81`, API_BASE_URL, size);

  expect(url).toBe(`${API_BASE_URL}/photos/e81?size=${size}`);
});

test.each([
  undefined,
  'https://example.com/photos/e81',
  'http://foyer.example.edu/photos/e81',
  'https://foyer.example.edu:8443/photos/e81',
  'https://foyer.example.edu.example.com/photos/e81',
  'https://foyer.example.edu@example.com/photos/e81',
])('returns null for photoUrl %s', photoUrl => {
  expect(resolvePhotoUrl(photoUrl, API_BASE_URL, 'full')).toBeNull();
});
