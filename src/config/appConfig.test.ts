import { readAppConfig } from './appConfig';

it('removes a trailing slash from the API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://tagtill.example/api/';

  expect(readAppConfig().apiUrl).toBe('https://tagtill.example/api');
});

it.each(['', 'tagtill.example'])('names the variable when the API URL is "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readAppConfig).toThrow('EXPO_PUBLIC_API_URL must be');
});
