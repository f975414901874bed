import type { Category } from '@/domain/record';

export type ColorScheme = 'light' | 'dark';
export type Tone = Category | 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

/** `text` keeps a contrast of 4.5:1 on `tint`. `fill` is for bars and dots. */
type ToneColors = { text: string; fill: string; tint: string };

const LIGHT_GREEN = { text: '#047857', fill: '#10b981', tint: '#e1f3ec' };
const LIGHT_AMBER = { text: '#a84b08', fill: '#f59e0b', tint: '#faeee0' };
const DARK_GREEN = { text: '#34d399', fill: '#34d399', tint: '#12303a' };
const DARK_AMBER = { text: '#fbbf24', fill: '#fbbf24', tint: '#2e2c29' };

const LIGHT_TONES: Record<Tone, ToneColors> = {
  accent: { text: '#1d4ed8', fill: '#2563eb', tint: '#e2ebfd' },
  neutral: { text: '#526077', fill: '#64748b', tint: '#eaedf1' },
  danger: { text: '#c81e1e', fill: '#c81e1e', tint: '#fdecec' },
  success: LIGHT_GREEN,
  warning: LIGHT_AMBER,
  zakat: LIGHT_GREEN,
  infaq: { text: '#6d28d9', fill: '#8b5cf6', tint: '#ece5fb' },
  sadaqah: LIGHT_AMBER,
};

const LIGHT_PALETTE = {
  background: '#f8fafc',
  gradientTop: ['rgba(59, 130, 246, 0.22)', 'rgba(59, 130, 246, 0)'] as [string, string],
  gradientBottom: ['rgba(46, 204, 113, 0.18)', 'rgba(46, 204, 113, 0)'] as [string, string],
  cardBackground: 'rgba(255, 255, 255, 0.95)',
  rowBackground: 'rgba(255, 255, 255, 0.78)',
  sheetBackground: '#ffffff',
  inputBackground: '#f1f5f9',
  progressTrack: '#e2e8f0',
  disabledButton: '#e2e8f0',
  backdrop: 'rgba(2, 6, 23, 0.55)',
  border: 'rgba(148, 163, 184, 0.35)',
  divider: 'rgba(15, 23, 42, 0.08)',
  shadow: 'rgba(15, 23, 42, 0.07)',
  accentShadow: 'rgba(37, 99, 235, 0.32)',
  text: '#1e293b',
  textSecondary: '#526077',
  accent: '#2563eb',
  onAccent: '#ffffff',
  switchThumb: '#ffffff',
  sky: ['#cfe3ff', '#effcf5'] as [string, string],
  skyLight: '#fef3c7',
  farHill: '#c3ecd6',
  nearHill: '#9bdcb6',
  tones: LIGHT_TONES,
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#020617',
  gradientTop: ['rgba(96, 165, 250, 0.2)', 'rgba(96, 165, 250, 0)'],
  gradientBottom: ['rgba(16, 185, 129, 0.16)', 'rgba(16, 185, 129, 0)'],
  cardBackground: 'rgba(15, 23, 42, 0.88)',
  rowBackground: 'rgba(15, 23, 42, 0.6)',
  sheetBackground: '#0f172a',
  inputBackground: '#1e293b',
  progressTrack: '#334155',
  disabledButton: '#1e293b',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  border: 'rgba(255, 255, 255, 0.09)',
  divider: 'rgba(255, 255, 255, 0.07)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  accentShadow: 'rgba(96, 165, 250, 0.24)',
  text: '#f1f5f9',
  textSecondary: '#a3b1c6',
  accent: '#60a5fa',
  onAccent: '#020617',
  switchThumb: '#f1f5f9',
  sky: ['#14275a', '#124052'],
  skyLight: '#fef3c7',
  farHill: '#135049',
  nearHill: '#17654f',
  tones: {
    accent: { text: '#60a5fa', fill: '#60a5fa', tint: '#1a2b47' },
    neutral: { text: '#a3b1c6', fill: '#64748b', tint: '#212a3d' },
    danger: { text: '#f87171', fill: '#f87171', tint: '#2f2333' },
    success: DARK_GREEN,
    warning: DARK_AMBER,
    zakat: DARK_GREEN,
    infaq: { text: '#b9a3fc', fill: '#a78bfa', tint: '#252747' },
    sadaqah: DARK_AMBER,
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const LOGO_COLORS = {
  background: ['#2563eb', '#10b981'],
  sprout: '#ffffff',
  lowerLeaf: '#d1fae5',
} as const;

export type ForegroundColor = Tone | 'primary' | 'secondary' | 'onAccent';

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  if (color === 'primary') return palette.text;
  if (color === 'secondary') return palette.textSecondary;
  return color === 'onAccent' ? palette.onAccent : palette.tones[color].text;
}
