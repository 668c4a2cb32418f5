import { createSelector } from '@reduxjs/toolkit';

import { indexFleet, type FleetIndex } from '../../domain/assets/fleetIndex';
import type { Lock } from '../../domain/assets/lock';
import {
  lastSmuOf,
  readingOfShift,
  type LastSmu,
  type Reading,
} from '../../domain/assets/smu';
import { newestTemplate } from '../../domain/checklist';
import type { Asset } from '../../domain/records/asset';
import { withoutRepeats, type Defect } from '../../domain/records/defect';
import type { Template } from '../../domain/records/template';
import { rowOf, rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { tables } from '../tables';
import { records } from './records';
import { selectShifts } from './shifts';

export const selectAsset = (state: State, assetId: string): Asset | undefined =>
  rowOf(state, tables.assets, assetId);

export const selectFleetNo = (state: State, assetId: string): string =>
  selectAsset(state, assetId)?.fleetNo ?? 'Unlisted machine';

export const selectFleetIndex: (state: State) => FleetIndex = createSelector(
  [(state: State) => rowsOf(state, tables.assets)],
  indexFleet,
);

export const selectPrestartTemplate = (
  state: State,
  asset: Asset,
): Template | undefined =>
  newestTemplate(
    rowsOf(state, tables.templates),
    each => each.kind === 'prestart' && each.assetTypeId === asset.assetTypeId,
  );

export const selectLocksOf = (state: State, assetId: string): Lock[] =>
  rowsOf(state, tables.locks).filter(lock => lock.assetId === assetId);

export const selectIsLocked = (state: State, assetId: string): boolean =>
  selectLocksOf(state, assetId).length > 0;

/** Newest first. A fault that has been reported again counts once. */
export const selectOpenDefectsOf: (state: State, assetId: string) => Defect[] =
  createSelector(
    [
      (state: State) => records.defect.all(state),
      (_: State, assetId: string) => assetId,
    ],
    (defects, assetId) =>
      withoutRepeats(
        defects.filter(
          each => each.assetId === assetId && each.status !== 'closed',
        ),
      ).sort((a, b) => b.createdAt - a.createdAt),
  );

const selectReadings = createSelector(
  [selectShifts, records.prestart.all, records.sheet.all],
  (shifts, prestarts, sheets) => {
    const readings = new Map<string, Reading[]>();
    const add = (assetId: string, reading: Reading): void => {
      const list = readings.get(assetId) ?? [];
      list.push(reading);
      readings.set(assetId, list);
    };
    const opened = new Set<string>();
    for (const shift of shifts.values()) {
      add(shift.assetId, readingOfShift(shift));
      opened.add(shift.prestartId);
    }
    for (const prestart of prestarts) {
      if (opened.has(prestart.id)) continue;
      add(prestart.assetId, {
        smu: prestart.startSmu,
        takenAt: prestart.submittedAt,
        takenBy: prestart.authorName,
        reason: prestart.lowSmuReason,
      });
    }
    for (const {
      assetId,
      smu,
      completedAt,
      smuTakenAt: takenAt = completedAt,
      authorName,
    } of sheets) {
      if (assetId && smu !== undefined && takenAt !== undefined) {
        add(assetId, { smu, takenAt, takenBy: authorName });
      }
    }
    return readings;
  },
);

const NO_READINGS: Reading[] = [];

export const selectReadingsOf = (state: State, assetId: string): Reading[] =>
  selectReadings(state).get(assetId) ?? NO_READINGS;

export const selectLastSmu = (
  state: State,
  asset: Asset,
  now: number,
): LastSmu => lastSmuOf(asset, selectReadingsOf(state, asset.id), now);
