import type { ReactElement } from 'react';

import { Callout } from '../../../shared/components/feedback/Callout';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { useSignOutViewModel } from '../viewmodels/useSignOutViewModel';

export function SignOutPrompt({
  onCancel,
}: {
  onCancel(): void;
}): ReactElement {
  const { losses, cautions, busy, problem, signOut } = useSignOutViewModel();
  const discards = losses.length > 0;
  return (
    <Prompt
      title={discards ? 'You have unsent work' : 'Sign out?'}
      message={
        discards
          ? [
              'Signing out discards it, and the office never gets it:',
              ...losses.map(loss => `• ${loss}`),
            ].join('\n')
          : 'The office has all of your work. Your copy is removed from this phone.'
      }
      problem={problem}
      confirm={{
        look: discards ? 'danger' : 'main',
        label: discards ? 'Discard and sign out' : 'Sign out',
        busy,
        onPress: signOut,
      }}
      onCancel={onCancel}
    >
      {cautions.map(caution => (
        <Callout key={caution} tone="warn" title={caution} />
      ))}
    </Prompt>
  );
}
