import { createSelector } from '@reduxjs/toolkit';

import type { Role } from '../../domain/records/user';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { ONLY } from '../store/table';
import { tables, type Session, type ThemeChoice } from '../tables';

export const selectSession = (state: State): Session | undefined =>
  rowOf(state, tables.session, ONLY);

export const selectUserId = (state: State): string =>
  selectSession(state)?.user.id ?? '';

export const selectUserName = (state: State): string =>
  selectSession(state)?.user.name ?? '';

/** The roles that the office will honour: in both the profile and the token. */
export const selectRoles: (state: State) => Role[] = createSelector(
  [selectSession],
  session =>
    session?.user.active
      ? session.user.roles.filter(role => session.claimedRoles.includes(role))
      : [],
);

export const selectThemeChoice = (state: State): ThemeChoice =>
  rowOf(state, tables.theme, ONLY) ?? 'system';
