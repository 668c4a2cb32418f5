import type { ReactElement } from 'react';

import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Callout } from '../../../shared/components/feedback/Callout';
import { NoticeCallout } from '../../../shared/components/records/NoticeCallout';
import { useNoticesViewModel } from '../viewmodels/useNoticesViewModel';

export function Notices(): ReactElement {
  const { alerts, notices } = useNoticesViewModel();
  return (
    <>
      {alerts.map(({ title, message, action }) => (
        <Callout key={title} tone="warn" title={title} message={message}>
          {action && <BigButton look="plain" {...action} />}
        </Callout>
      ))}
      {notices.map(notice => (
        <NoticeCallout key={notice.id} notice={notice} />
      ))}
    </>
  );
}
