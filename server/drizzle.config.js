import { defineConfig } from 'drizzle-kit';

// After changing a table, run `npx drizzle-kit generate` in this folder.
export default defineConfig({ dialect: 'postgresql', schema: './src/services/db/tables', out: './drizzle' });
