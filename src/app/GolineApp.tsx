import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createRuntime } from '../data/runtime';
import type { Ports } from '../ports';
import { ToastHost } from '../shared/components/feedback/Toast';
import { RuntimeContext } from '../shared/hooks/useRuntime';
import { Root } from './navigation/Root';
import { CrashGuard } from './providers/CrashGuard';
import { Themed } from './providers/Themed';

/** The whole app. Each entry point hands it a device and a back end. */
export function GolineApp({ ports }: { ports: Ports }): ReactElement {
  const [runtime] = useState(() => createRuntime(ports));

  useEffect(() => {
    void runtime.start();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') void runtime.desk()?.sync.tryNow();
    });
    return () => {
      foreground.remove();
      runtime.stop();
    };
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed>
            <CrashGuard>
              <ToastHost>
                <Root />
              </ToastHost>
            </CrashGuard>
          </Themed>
        </SafeAreaProvider>
      </Provider>
    </RuntimeContext>
  );
}
