import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { app: fileURLToPath(new URL('./mobile/app', import.meta.url)) } },
  test: {
    include: ['{contract,model,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/screens/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
