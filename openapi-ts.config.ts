import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/api/generated',
  logs: { file: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Every call passes its client, so that one process can act as several devices.
    { name: '@hey-api/sdk', client: false },
  ],
});
