import { drop, ONLY, put } from '../store/table';
import type { Writer } from '../store/writer';
import { tables, type ThemeChoice } from '../tables';

export const chooseTheme = (
  writer: Writer,
  choice: ThemeChoice,
): Promise<void> => writer.save(() => [put(tables.theme, ONLY, choice)]);

export const dismissNotice = (writer: Writer, id: string): Promise<void> =>
  writer.save(() => [drop(tables.notices, id)]);

/** The message comes back if more rows turn out to be unreadable. */
export const dismissDamage = (writer: Writer): Promise<void> =>
  writer.save(state => [
    put(tables.damageSeen, ONLY, state.status.damagedRows),
  ]);
