import { rowsOf } from '../store/rows';
import { drop } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { DEADLINES } from './deadlines';
import { kindOf } from './failures';

/** Stops at the first report that may yet be taken; the rest go next time. */
export async function sendCrashes(workspace: Workspace): Promise<void> {
  for (const report of rowsOf(workspace.getState(), tables.crashes)) {
    await workspace
      .remote(DEADLINES.write, () => workspace.ports.sendCrash(report))
      .catch(error => {
        if (kindOf(error) !== 'rejected') throw error;
      });
    await workspace.save(() => [drop(tables.crashes, report.id)]);
  }
}
