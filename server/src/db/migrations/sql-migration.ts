import { sql, type Migration } from 'kysely';

/** A migration of plain SQL. Statements end with a semicolon and are set apart by an empty line. */
export function sqlMigration(script: string): Migration {
  return {
    async up(db) {
      for (const statement of script.split(/;\n\s*\n/)) await sql.raw(statement).execute(db);
    },
  };
}
