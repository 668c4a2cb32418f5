import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { BigButton } from '../../shared/components/buttons/BigButton';
import { useRuntime } from '../../shared/hooks/useRuntime';
import { Standstill } from '../Standstill';

function WayBack({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Standstill
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your saved work and drafts are safe. A report goes to your company when there is signal."
    >
      <BigButton label="Back to Home" onPress={resetErrorBoundary} />
    </Standstill>
  );
}

/** Logs every error that nothing else caught, and survives those in a screen. */
export function CrashGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { ports, logCrash } = useRuntime();
  useEffect(() => ports.watchUncaught(logCrash), [ports, logCrash]);
  return (
    <ErrorBoundary
      FallbackComponent={WayBack}
      onError={error => logCrash(error, false)}
    >
      {children}
    </ErrorBoundary>
  );
}
