import { clipText, readText, tidyText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { valueOrRefuse, type Checked } from '../../domain/refusal';
import type { DeviceInfo } from '../../ports/device';
import { selectUserName } from '../selectors/session';
import { rowOf } from '../store/rows';
import { ONLY, put } from '../store/table';
import { drafts } from '../tables';
import type { Workspace } from '../workspace';
import { submitDraft, type Submitted } from './drafts';
import { photoItems } from './photos';

export const fitDeviceInfo = ({
  appVersion,
  device,
}: DeviceInfo): DeviceInfo => ({
  appVersion: clipText(tidyText(appVersion), LIMITS.name),
  device: clipText(tidyText(device), LIMITS.name),
});

export const beginIssueReport = (workspace: Workspace): Promise<void> =>
  workspace.save(state =>
    rowOf(state, drafts.issue, ONLY)
      ? []
      : [
          put(drafts.issue, ONLY, {
            id: workspace.ports.newId(),
            startedAt: workspace.ports.clock.now(),
            text: '',
            photos: [],
          }),
        ],
  );

export const readIssueText = (typed: string): Checked<string> =>
  readText(typed, LIMITS.longText, 'Say what went wrong.');

export const sendIssueReport = (
  workspace: Workspace,
  diagnostics: string,
): Promise<Submitted> =>
  submitDraft(workspace, drafts.issue, ONLY, ({ state, draft, send }) => {
    const photos = draft.photos.slice(0, 1);
    return send([
      ...photoItems(workspace, state, photos, {
        ownerType: 'issue',
        ownerId: draft.id,
      }),
      {
        kind: 'issueReport',
        after: photos.map(photo => photo.id),
        record: {
          ...fitDeviceInfo(workspace.ports.deviceInfo),
          id: draft.id,
          userId: workspace.userId,
          authorName: selectUserName(state),
          text: valueOrRefuse(readIssueText(draft.text)),
          photoId: photos[0]?.id,
          diagnostics: clipText(tidyText(diagnostics), LIMITS.longText),
          createdAt: workspace.ports.clock.now(),
        },
      },
    ]);
  });
