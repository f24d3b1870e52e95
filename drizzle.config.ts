import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: 'services/backend/db/schema.ts',
  out: 'services/backend/db/migrations',
});
