import { TOKEN_IDLE_LIFETIME_MS } from '@vocab/api/signInRules'
import { Migrator, type Kysely, type Migration } from 'kysely'
import type { Database } from './tables'

// MySQL cannot roll back a half-run migration, so each statement is safe to run again. It has no
// CREATE INDEX IF NOT EXISTS either, so the indexes are unique constraints inside their tables.
async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  const createTable = (name: string, key: string, keyType: 'char(36)' | 'char(64)') =>
    database.schema
      .createTable(name)
      .ifNotExists()
      .addColumn(key, keyType, (column) => column.notNull().primaryKey())

  const createOwnedTable = (name: string, key: string) =>
    createTable(name, key, 'char(64)')
      .addColumn('account_id', 'char(36)', (column) => column.notNull())
      .addUniqueConstraint(`${name}_by_account`, ['account_id', key])
      .addForeignKeyConstraint(
        `${name}_account`,
        ['account_id'],
        'accounts',
        ['id'],
        (foreignKey) => foreignKey.onDelete('cascade'),
      )

  const createExpiringTable = (name: string) =>
    createTable(name, 'identity_hash', 'char(64)')
      .addColumn('expires_at', 'bigint', (column) => column.notNull())
      .addUniqueConstraint(`${name}_by_expiry`, ['expires_at', 'identity_hash'])

  await createTable('accounts', 'id', 'char(36)')
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute()
  await createOwnedTable('identities', 'identity_hash').execute()
  await createOwnedTable('tokens', 'token_hash').execute()
  await createExpiringTable('codes')
    .addColumn('code_hash', 'char(64)', (column) => column.notNull())
    .addColumn('tries', 'integer', (column) => column.notNull())
    .execute()
  await createExpiringTable('code_requests')
    .addColumn('requests', 'integer', (column) => column.notNull())
    .execute()
}

// MySQL has no IF NOT EXISTS for a column or an index.
function ignoreWhatIsThere(error: unknown): void {
  if (!['ER_DUP_FIELDNAME', 'ER_DUP_KEYNAME'].includes(Object(error).code)) throw error
}

async function addExpiringTokens({ schema }: Kysely<unknown>): Promise<void> {
  const statements = [
    // The tokens that exist have no date, so their year starts now.
    schema
      .alterTable('tokens')
      .addColumn('expires_at', 'bigint', (column) =>
        column.notNull().defaultTo(Date.now() + TOKEN_IDLE_LIFETIME_MS),
      ),
    schema.createIndex('tokens_by_expiry').on('tokens').column('expires_at'),
    schema.alterTable('codes').addColumn('used_at', 'bigint'),
    ...['used_id_tokens', 'deleting_tokens', 'replaced_purchases'].map((name) =>
      schema
        .createTable(name)
        .ifNotExists()
        .addColumn('token_hash', 'char(64)', (column) => column.notNull().primaryKey())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addUniqueConstraint(`${name}_by_expiry`, ['expires_at', 'token_hash']),
    ),
  ]
  for (const statement of statements) await statement.execute().catch(ignoreWhatIsThere)
}

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': { up: createAccountTables },
  '002_expiring_tokens': { up: addExpiringTokens },
}

export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest()
  if (error) throw error
}
