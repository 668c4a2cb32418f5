import type { SyncState } from '../../../data/selectors/sync';
import type { Defect, Severity } from '../../../domain/records/defect';
import type { JobStatus, Task } from '../../../domain/records/job';
import type { PrestartAnswer } from '../../../domain/records/prestart';
import {
  DEFECT_STATUS_WORDS,
  JOB_STATUS_WORDS,
  SEVERITY_WORDS,
} from '../../../domain/wording';
import type { PillProps } from '../feedback/Pill';

export const LOCKED: PillProps = {
  label: 'Do not operate',
  tone: 'bad',
  icon: 'hand-back-left',
};

export const READY_OFFLINE: PillProps = {
  label: 'Ready offline',
  tone: 'good',
  icon: 'cellphone-arrow-down',
};

export const CRITICAL_ITEM: PillProps = {
  label: 'Critical',
  tone: 'warn',
  icon: 'alert',
};

export const SYNC_LOOKS: Record<SyncState, PillProps> = {
  pending: {
    label: 'Saved on this phone',
    tone: 'warn',
    icon: 'cellphone-check',
  },
  syncing: { label: 'Sending', tone: 'accent', icon: 'cloud-upload-outline' },
  synced: { label: 'Office has it', tone: 'good', icon: 'cloud-check-outline' },
  failed: { label: 'Failed to send', tone: 'bad', icon: 'cloud-alert-outline' },
};

export const RESULT_LOOKS: Record<PrestartAnswer['result'], PillProps> = {
  pass: { label: 'Pass', tone: 'good', icon: 'check-bold' },
  fail: { label: 'Fail', tone: 'bad', icon: 'close-thick' },
  na: { label: 'N/A', tone: 'neutral', icon: 'minus-thick' },
};

export const JOB_LOOKS: Record<JobStatus, PillProps> = {
  assigned: {
    label: JOB_STATUS_WORDS.assigned,
    tone: 'neutral',
    icon: 'circle-outline',
  },
  in_progress: {
    label: JOB_STATUS_WORDS.in_progress,
    tone: 'accent',
    icon: 'circle-slice-4',
  },
  on_hold: {
    label: JOB_STATUS_WORDS.on_hold,
    tone: 'warn',
    icon: 'pause-circle',
  },
  completed: {
    label: JOB_STATUS_WORDS.completed,
    tone: 'good',
    icon: 'check-circle',
  },
};

export const TASK_LOOKS: Record<Task['status'] | 'draft', PillProps> = {
  todo: { ...JOB_LOOKS.assigned, label: 'To do' },
  draft: { ...JOB_LOOKS.in_progress, label: 'Draft' },
  done: { ...JOB_LOOKS.completed, label: 'Done' },
};

export const SEVERITY_LOOKS: Record<Severity, PillProps> = {
  low: {
    label: SEVERITY_WORDS.low,
    tone: 'neutral',
    icon: 'alert-circle-outline',
  },
  medium: { label: SEVERITY_WORDS.medium, tone: 'warn', icon: 'alert-outline' },
  high: { label: SEVERITY_WORDS.high, tone: 'bad', icon: 'alert' },
  critical: {
    label: SEVERITY_WORDS.critical,
    tone: 'bad',
    icon: 'alert-octagon',
  },
};

export const DEFECT_STATUS_LOOKS: Record<Defect['status'], PillProps> = {
  open: {
    label: DEFECT_STATUS_WORDS.open,
    tone: 'warn',
    icon: 'circle-outline',
  },
  acknowledged: {
    label: DEFECT_STATUS_WORDS.acknowledged,
    tone: 'accent',
    icon: 'eye-check-outline',
  },
  closed: {
    label: DEFECT_STATUS_WORDS.closed,
    tone: 'good',
    icon: 'check-circle',
  },
};
