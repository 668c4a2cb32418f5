import { clipText, tidyText } from '../../domain/input/text';
import { CRASH_LIMITS } from '../../domain/records/crashReport';
import type { Ports } from '../../ports';
import { fitDeviceInfo } from '../commands/issueReports';
import { rowsOf } from '../store/rows';
import { put } from '../store/table';
import type { Writer } from '../store/writer';
import { tables } from '../tables';

/** So that a crash in a loop cannot fill the phone. */
const MOST_KEPT = 20;

/** Keeps a report until it can be sent. Never rejects. */
export function logCrash(
  ports: Ports,
  phone: Writer,
  error: unknown,
  fatal: boolean,
): Promise<void> {
  const { message, stack = '' } =
    error instanceof Error ? error : { message: String(error) };
  const report = {
    ...fitDeviceInfo(ports.deviceInfo),
    id: ports.newId(),
    message: clipText(tidyText(message), CRASH_LIMITS.message),
    stack: clipText(tidyText(stack), CRASH_LIMITS.stack),
    fatal,
    occurredAt: ports.clock.now(),
  };
  return phone
    .save(state => {
      const kept = rowsOf(state, tables.crashes);
      const known = kept.some(
        each => each.message === report.message && each.stack === report.stack,
      );
      return known || kept.length >= MOST_KEPT
        ? []
        : [put(tables.crashes, report.id, report)];
    })
    .catch(() => undefined);
}
