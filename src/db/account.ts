import type { Account, Invitation } from '@contract/wire';
import type { Sql } from './database';

/** The account that this log belongs to. It is remembered after signing out. */
export interface LocalAccount {
  id: string;
  email: string;
  syncEnabled: boolean;
  invitations: Invitation[];
}

export async function readAccount(sql: Sql): Promise<LocalAccount | null> {
  const [row] = await sql.query<{ id: string; email: string; sync_enabled: number; invitations: string }>(
    'SELECT * FROM account',
  );
  if (!row) return null;
  return {
    id: row.id,
    email: row.email,
    syncEnabled: row.sync_enabled === 1,
    invitations: JSON.parse(row.invitations) as Invitation[],
  };
}

export async function writeInvitations(sql: Sql, invitations: Invitation[]): Promise<void> {
  await sql.query('UPDATE account SET invitations = ?', [JSON.stringify(invitations)]);
}

export async function rememberAccount(sql: Sql, { id, email }: Account): Promise<void> {
  await sql.query(
    'INSERT INTO account (id, email, sync_enabled) VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET sync_enabled = 1',
    [id, email],
  );
}

export async function forgetAccount(sql: Sql): Promise<void> {
  await sql.script('DELETE FROM account');
}

export async function writeSyncEnabled(sql: Sql, isEnabled: boolean): Promise<void> {
  await sql.query('UPDATE account SET sync_enabled = ?', [Number(isEnabled)]);
}

/** Edits are stamped by the server's clock, so that a phone set to next year does not win every conflict. */
export async function writeClockOffset(sql: Sql, offset: number): Promise<void> {
  await sql.query('UPDATE account SET clock_offset = ?1 WHERE abs(clock_offset - ?1) > 1000', [offset]);
}
