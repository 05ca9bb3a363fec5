import { defineConfig } from 'orval';

export default defineConfig({
  posolo: {
    input: 'server/openapi.json',
    output: {
      target: 'src/shared/api/generated/api.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      prettier: true,
      override: {
        header: false,
        mutator: { path: 'src/shared/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
