export type Tone = 'accent' | 'good' | 'warn' | 'bad' | 'neutral';

type ToneColors = {
  /** Reads on `ground`, and on every surface. */
  text: string;
  ground: string;
  /** A fill that `onFill` reads on. */
  fill: string;
  strip: string;
};

export type Palette = {
  dark: boolean;
  page: string;
  surface: string;
  inset: string;
  border: string;
  /** The edge of something that can be tapped or typed in. */
  outline: string;
  text: string;
  soft: string;
  onFill: string;
  onFillSoft: string;
  header: readonly [string, string];
  alarm: readonly [string, string];
  button: readonly [string, string];
  glass: string;
  glassEdge: string;
  scrim: string;
  black: string;
  tones: Record<Tone, ToneColors>;
};

const constant = {
  onFill: '#ffffff',
  alarm: ['#b91c1c', '#7f1d1d'],
  button: ['#2563eb', '#1d4ed8'],
  glassEdge: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(2, 6, 23, 0.72)',
  black: '#000000',
} as const;

const hues = {
  accent: { fill: '#2563eb', strip: '#3b82f6' },
  good: { fill: '#047857', strip: '#10b981' },
  warn: { fill: '#b45309', strip: '#f59e0b' },
  bad: { fill: '#c81e1e', strip: '#ef4444' },
  neutral: { fill: '#475569', strip: '#94a3b8' },
};

export const LIGHT: Palette = {
  ...constant,
  dark: false,
  page: '#f8fafc',
  surface: '#ffffff',
  inset: '#f1f5f9',
  border: '#e2e8f0',
  outline: '#8190a5',
  text: '#0f172a',
  soft: '#475569',
  onFillSoft: '#eff6ff',
  header: ['#2563eb', '#1e40af'],
  glass: 'rgba(15, 23, 42, 0.22)',
  tones: {
    accent: { ...hues.accent, text: '#2563eb', ground: '#eff6ff' },
    good: { ...hues.good, text: '#046c4e', ground: '#dcfce7' },
    warn: { ...hues.warn, text: '#92400e', ground: '#fef3c7' },
    bad: { ...hues.bad, text: '#b91c1c', ground: '#fee2e2' },
    neutral: { ...hues.neutral, text: '#475569', ground: '#eef2f7' },
  },
};

export const DARK: Palette = {
  ...constant,
  dark: true,
  page: '#0a0f1e',
  surface: '#111520',
  inset: '#181c27',
  border: '#252938',
  outline: '#616987',
  text: '#e8ebf5',
  soft: '#8b92b0',
  onFillSoft: '#dbe4f3',
  header: ['#0f1e35', '#1e3a5f'],
  glass: 'rgba(255, 255, 255, 0.08)',
  tones: {
    accent: { ...hues.accent, text: '#60a5fa', ground: '#14233f' },
    good: { ...hues.good, text: '#34d399', ground: '#0d2b25' },
    warn: { ...hues.warn, text: '#fbbf24', ground: '#2e2410' },
    bad: { ...hues.bad, text: '#fb8a8a', ground: '#38151b' },
    neutral: { ...hues.neutral, text: '#aab1cc', ground: '#202534' },
  },
};
