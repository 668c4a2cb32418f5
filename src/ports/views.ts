import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A view whose ground runs from its top left to its bottom right. */
export type GradientProps = {
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Opens when mounted, and ends with exactly one of the two callbacks. */
export type MomentPickerProps = {
  title: string;
  /** Epoch milliseconds, like `latest` and the picked moment. */
  value: number;
  latest: number;
  dark: boolean;
  onPick(moment: number): void;
  onCancel(): void;
};
