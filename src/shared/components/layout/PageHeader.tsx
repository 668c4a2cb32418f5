import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePorts } from '../../hooks/useRuntime';
import { useRoutes } from '../../routes';
import { corner, space, themedStyles, usePalette } from '../../theme';
import { SquareButton } from '../buttons/SquareButton';
import { IdBadge } from '../feedback/Pill';
import { Txt } from '../typography/Txt';
import { Line, Pile } from './Stacks';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Without one, the header is the plain frame that forms have. */
  ground?: 'header' | 'alarm';
  /** A fleet number. */
  badge?: string;
  action?: ReactNode;
  /** For a screen with nothing behind it. */
  first?: boolean;
};

type Props = HeaderProps & {
  /** A header that scrolls away has room for the whole of a long title. */
  scrolls: boolean;
  children?: ReactNode;
};

const LONG_TITLE = 24;

export function PageHeader({
  title,
  subtitle,
  ground,
  badge,
  action,
  first,
  scrolls,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const routes = useRoutes();
  const { Gradient } = usePorts();
  const content = (
    <Pile>
      <Line gap="md">
        {!first && (
          <SquareButton
            label="Back"
            icon="arrow-left"
            onFill={!!ground}
            onPress={routes.goBack}
          />
        )}
        <View style={styles.titles}>
          <Txt
            role="heading"
            as={ground && title.length < LONG_TITLE ? 'title' : 'heading'}
            ink={ground ? 'onFill' : 'text'}
            numberOfLines={scrolls ? undefined : 2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Txt>
          {!!subtitle && (
            <Txt
              as="small"
              ink={ground ? 'onFillSoft' : 'soft'}
              numberOfLines={scrolls ? undefined : 1}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </Txt>
          )}
        </View>
        {!!badge && (
          <View style={styles.badge}>
            <IdBadge label={badge} />
          </View>
        )}
        {action}
      </Line>
      {children}
    </Pile>
  );
  return ground ? (
    <Gradient colors={palette[ground]} style={[styles.header, styles.hero]}>
      {content}
    </Gradient>
  ) : (
    <View style={[styles.header, styles.plain]}>{content}</View>
  );
}

const useStyles = themedStyles(palette => ({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  hero: {
    paddingBottom: space.lg,
    borderBottomLeftRadius: corner.xl,
    borderBottomRightRadius: corner.xl,
  },
  plain: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  titles: { flex: 1, minWidth: 0 },
  badge: { maxWidth: '36%' },
}));
