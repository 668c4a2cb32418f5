import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePorts } from '../../hooks/useRuntime';
import { corner, space, themedStyles, touch } from '../../theme';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

const SHOWN_FOR = 3000;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Returns a function that confirms a save, over whatever screen comes next. */
export const useToast = (): ((message: string) => void) =>
  useContext(ToastContext);

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { clock } = usePorts();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState('');
  useEffect(
    () => (message ? clock.after(SHOWN_FOR, () => setMessage('')) : undefined),
    [clock, message],
  );
  return (
    <ToastContext value={setMessage}>
      {children}
      {!!message && (
        <Line
          role="status"
          aria-live="polite"
          style={[styles.toast, { top: top + space.sm }]}
        >
          <Glyph name="check-circle" ink="onFill" />
          <Txt as="strong" ink="onFill">
            {message}
          </Txt>
        </Line>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    left: space.md,
    right: space.md,
    minHeight: touch.glove,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.tones.good.fill,
  },
}));
