export const colors = {
  background: '#0B0E14',
  surface: '#1A1D23',
  surfaceRaised: '#252A34',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.14)',
  artworkBorder: 'rgba(255, 255, 255, 0.1)',
  /** Translucent: it matches `surface` on a screen and `surfaceRaised` on a card. */
  skeleton: 'rgba(200, 215, 255, 0.08)',
  controlOutline: '#6B7485',
  textPrimary: '#F0F2F5',
  textSecondary: '#AEB5C2',
  textMuted: '#8F98A8',
  /** For progress, focus and borders. Its contrast is too low for text. */
  accent: '#4F7EE8',
  accentBorder: 'rgba(79, 126, 232, 0.5)',
  accentFill: '#3A68DB',
  accentFillPressed: '#2F58C0',
  accentText: '#8FB0FF',
  accentTint: '#1A2747',
  secondaryAccent: '#C96040',
  secondaryAccentText: '#F59B7A',
  secondaryAccentTint: '#36211F',
  successText: '#6FD394',
  successTint: '#152E24',
  warningText: '#EDC064',
  warningTint: '#332A17',
  dangerText: '#FF9198',
  dangerTint: '#3A1C23',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The text color and the tint behind it for each status. */
export const tones = {
  neutral: {text: 'textSecondary', tint: 'surfaceRaised'},
  accent: {text: 'accentText', tint: 'accentTint'},
  tonight: {text: 'secondaryAccentText', tint: 'secondaryAccentTint'},
  success: {text: 'successText', tint: 'successTint'},
  warning: {text: 'warningText', tint: 'warningTint'},
  danger: {text: 'dangerText', tint: 'dangerTint'},
} as const satisfies Record<string, {text: ColorName; tint: ColorName}>;

export type Tone = keyof typeof tones;

/** Adds an alpha channel to `hexColor` (#RRGGBB); `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/**
 * The color that darkens artwork under text. `textPrimary` needs an `opacity`
 * of at least 0.6, and secondary or accent text needs 0.8.
 */
export function getScrimColor(opacity: number): string {
  return applyOpacity(colors.background, opacity);
}

const FALLBACK_GRADIENTS = [
  ['#2B4FB0', '#16224A'],
  ['#7A2E8E', '#2A1440'],
  ['#136B6B', '#0C2A33'],
  ['#9C3A1B', '#36140C'],
];

/** The gradient that replaces missing artwork. It is stable for one `id`. */
export function getFallbackGradient(id: string): string[] {
  const hash = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return FALLBACK_GRADIENTS[hash % FALLBACK_GRADIENTS.length];
}
