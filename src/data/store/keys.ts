import type { Table } from './table';

export type Owner = { companyId: string; userId: string };

export const userPrefix = ({ companyId, userId }: Owner): string =>
  `user/${encodeURIComponent(companyId)}/${encodeURIComponent(userId)}/`;

export function tablePrefix(
  table: Table<unknown>,
  owner: Owner | null,
): string {
  if (table.scope === 'phone') return `phone/${table.name}/`;
  if (!owner) throw new Error(`${table.name} needs a signed-in user`);
  return table.scope === 'company'
    ? `company/${encodeURIComponent(owner.companyId)}/${table.name}/`
    : `${userPrefix(owner)}${table.name}/`;
}
