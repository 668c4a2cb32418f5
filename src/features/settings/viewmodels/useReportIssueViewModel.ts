import { useCallback, useState } from 'react';

import {
  beginIssueReport,
  readIssueText,
  sendIssueReport,
} from '../../../data/commands/issueReports';
import { selectRoles } from '../../../data/selectors/session';
import {
  selectFailedCount,
  selectSyncMarks,
  selectUnsentCount,
} from '../../../data/selectors/sync';
import { tableOf } from '../../../data/store/rows';
import type { State } from '../../../data/store/state';
import { ONLY } from '../../../data/store/table';
import { drafts, tables } from '../../../data/tables';
import { clipText } from '../../../domain/input/text';
import { sayMoment } from '../../../domain/wording';
import type { DeviceInfo } from '../../../ports/device';
import { useToast } from '../../../shared/components/feedback/Toast';
import type { FieldState } from '../../../shared/components/forms/TextBox';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useDraft, useDraftPart } from '../../../shared/hooks/useDraft';
import { useLoaded } from '../../../shared/hooks/useLoaded';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type ReportIssueViewModel = Omit<Action, 'run'> & {
  /** Undefined until the draft is open. */
  text?: FieldState;
  photoIds: string[];
  diagnostics: string;
  findScreen(): void;
  removePhoto(photoId: string): void;
  submit(): void;
};

function diagnosticsOf(
  state: State,
  { appVersion, device }: DeviceInfo,
): string {
  const { lastSyncAt } = selectSyncMarks(state);
  const leftOut = [...tableOf(state, tables.unreadable)].flatMap(
    ([name, ids]) => ids.map(id => `${name}/${id}`),
  );
  return [
    `App: ${appVersion}`,
    `Phone: ${device}`,
    `Roles: ${selectRoles(state).join(', ') || 'none'}`,
    `Link to the office: ${state.status.link}`,
    `Last sync: ${lastSyncAt === undefined ? 'never' : sayMoment(lastSyncAt)}`,
    `Unsent: ${selectUnsentCount(state)}, of which failed: ${selectFailedCount(state)}`,
    `Unreadable on the phone: ${state.status.damagedRows}`,
    `Unreadable from the office: ${clipText(leftOut.join(', '), 1000) || 0}`,
  ].join('\n');
}

export function useReportIssueViewModel(): ReportIssueViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const { run, busy, problem } = useAction();
  const opening = useLoaded(useCallback(() => beginIssueReport(desk), [desk]));
  const handle = useDraft(drafts.issue, ONLY);
  const draft = useDraftPart(handle, whole => whole);
  const diagnostics = useStored(state =>
    diagnosticsOf(state, desk.ports.deviceInfo),
  );
  const [tried, setTried] = useState(false);
  const textProblem = readIssueText(draft?.text ?? '').problem;

  return {
    busy,
    problem: opening.problem ?? problem,
    text: draft && {
      value: draft.text,
      onChange: text => handle.change({ text }),
      problem: tried && textProblem,
    },
    photoIds: draft?.photos.map(photo => photo.id) ?? [],
    diagnostics,
    findScreen() {
      desk.setStatus({ capturing: true });
      routes.popToTop();
    },
    removePhoto: handle.removePhoto,
    submit() {
      setTried(true);
      if (textProblem) return;
      run(async () => {
        await sendIssueReport(desk, diagnostics);
        desk.setStatus({ capturing: false });
        toast('Report saved on this phone');
        routes.goBack();
      });
    },
  };
}
