import type { ReactElement } from 'react';

import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Callout } from '../../../shared/components/feedback/Callout';
import { NoticeCallout } from '../../../shared/components/records/NoticeCallout';
import { useNoticesViewModel } from '../viewmodels/useNoticesViewModel';

export function Notices(): ReactElement {
  const { alerts, notices } = useNoticesViewModel();
  return (
    <>
      {alerts.map(({ title, message, action }) => (
        <Callout key={title} tone="warn" title={title} message={message}>
          {action && <LinkButton ink="warn" {...action} />}
        </Callout>
      ))}
      {notices.map(notice => (
        <NoticeCallout key={notice.id} notice={notice} />
      ))}
    </>
  );
}
