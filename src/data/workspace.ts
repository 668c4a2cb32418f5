import type { Ports } from '../ports';
import type { Office } from '../ports/office';
import type { Owner } from './store/keys';
import type { State } from './store/state';
import type { Status } from './store/status';
import type { Writer } from './store/writer';

/** Settles by its deadline, whatever the link does. */
export type Remote = <Result>(
  deadlineMs: number,
  call: (isAbandoned: () => boolean) => Promise<Result>,
) => Promise<Result>;

/**
 * One signed-in user's hold on the phone's store and the office. Once closed
 * it neither saves nor sends, so late work cannot touch the next user's.
 */
export type Workspace = Owner &
  Writer & {
    ports: Ports;
    getState(): State;
    setStatus(status: Partial<Status>): void;
    isOpen(): boolean;
    /** Files on their way into a draft, which a sweep must not take for orphans. */
    arriving: Set<string>;
    remote: Remote;
    /** Brings the deadline of every call under way forward to now. */
    hangUp(): void;
    /** Its calls have deadlines, which `patience` multiplies. */
    office(patience?: number): Office;
  };
