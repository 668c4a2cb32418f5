import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { usePorts } from '../../hooks/useRuntime';
import { corner, space, themedStyles } from '../../theme';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

const SHOWN_FOR = 3000;

const ShowContext = createContext<(message: string) => void>(() => {});
const MessageContext = createContext('');

/** Returns a function that confirms a save, on whatever screen comes next. */
export const useToast = (): ((message: string) => void) =>
  useContext(ShowContext);

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { clock } = usePorts();
  const [message, setMessage] = useState('');
  useEffect(
    () => (message ? clock.after(SHOWN_FOR, () => setMessage('')) : undefined),
    [clock, message],
  );
  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

/** Floats at the foot of its parent, and lets taps through. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const message = useContext(MessageContext);
  return useIsFocused() && message ? (
    <Line role="status" aria-live="polite" style={styles.toast}>
      <Glyph name="check-circle" ink="onFill" />
      <Txt as="strong" ink="onFill">
        {message}
      </Txt>
    </Line>
  ) : null;
}

const useStyles = themedStyles(palette => ({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.tones.good.fill,
  },
}));
