import { execFileSync } from 'node:child_process';

export const DATABASE_TYPES_FILE = 'supabase/functions/_shared/database-types.ts';

export function generateDatabaseTypes(dbUrl: string): string {
  const types = execFileSync(
    process.execPath,
    ['--no-warnings', 'node_modules/@supabase/postgres-meta/dist/server/server.js'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        PG_META_DB_URL: dbUrl,
        PG_META_GENERATE_TYPES: 'typescript',
        PG_META_GENERATE_TYPES_INCLUDED_SCHEMAS: 'public',
      },
    },
  );
  // An emulator's own functions start with an underscore, and are no part of our schema.
  const ours = types.replace(/^ {6}_\w+: \{(?:[^\n]*\}|[^]*?^ {6}\})\n/gm, '');
  return `// Generated from the migrations by \`npm run types\`.\n${ours}`;
}
