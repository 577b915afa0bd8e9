import getConfig from '../../app.config';

it.each(['', 'tagtill.example', 'http://tagtill.example'])(
  'refuses the API URL "%s" in an EAS build',
  (apiUrl) => {
    Object.assign(process.env, { EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: apiUrl });

    expect(getConfig).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  },
);
