import { requireHttpsUrl } from './apiUrl';

it('accepts an https URL', () => {
  expect(requireHttpsUrl('https://api.example.com')).toBe('https://api.example.com');
});

it.each(['http://api.example.com', undefined])('rejects %s', (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
