import { createContext, use } from 'react';
import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const LIGHT = {
  screen: '#FAF9F5',
  surface: '#FFFFFF',
  text: '#1C1B1F',
  secondary: '#55555C',
  muted: '#6C6B75',
  hairline: 'rgba(28, 27, 31, 0.08)',
  outline: 'rgba(28, 27, 31, 0.22)',
  accent: '#6B46C1',
  onAccent: '#FFFFFF',
  accentTint: '#EEEDFE',
  cover: '#D5CBF3',
  error: '#B94923',
  errorTint: '#FAECE7',
  important: '#996013',
  importantTint: '#FAEEDA',
  done: '#0F6E56',
  doneTint: '#E1F5EE',
  info: '#185FA5',
  infoTint: '#E6F1FB',
};

export const DARK: Palette = {
  screen: '#121214',
  surface: '#1C1C1E',
  text: '#E8E6E3',
  secondary: '#A0A0A7',
  muted: '#8B8B93',
  hairline: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.26)',
  accent: '#9B7AE8',
  onAccent: '#121214',
  accentTint: '#1E1A2E',
  cover: '#433669',
  error: '#E8734D',
  errorTint: '#2D1A14',
  important: '#E09B3E',
  importantTint: '#2A2010',
  done: '#34D399',
  doneTint: '#0D2A20',
  info: '#5B9FE4',
  infoTint: '#152030',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;
/** The tones that have a tint to stand on. */
export type TintedTone = 'accent' | 'error' | 'important' | 'done' | 'info';

export const PaletteContext = createContext(LIGHT);
export const usePalette = () => use(PaletteContext);

export const SERIF = 'Fraunces_600SemiBold';
export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const HAIRLINE = 0.5;
export const COLUMN = { dialog: 440, reading: 600, wide: 900 };
export const RADIUS = { pill: 6, chip: 10, control: 14, card: 18, hero: 22, dialog: 24 };

// React Native for Web passes CSS lengths through, and browsers scale rem with the user's text size.
const css = (length: string) => length as unknown as number;
const rem = (size: number) => css(`${size / 16}rem`);

/** A font size or line height. Phones scale these by themselves. */
const fontUnit = (size: number) => (Platform.OS === 'web' ? rem(size) : size);

/** A length that must grow with the user's text size. */
export const textScaled = (size: number) =>
  Platform.OS === 'web' ? rem(size) : size * PixelRatio.getFontScale();

const sized = (size: number, lineHeight: number) => ({
  fontSize: fontUnit(size),
  lineHeight: fontUnit(lineHeight),
});
/** Display sizes grow less than body text, as the systems' own do, so that a word fits a line. */
export const DISPLAY_GROWTH = 1.5;
const displayUnit = (size: number) =>
  Platform.OS === 'web' ? css(`min(${rem(size)}, ${size * DISPLAY_GROWTH}px)`) : size;
const serif = (size: number, lineHeight: number) => ({
  fontFamily: Platform.select({ web: `${SERIF}, Georgia, serif`, default: SERIF }),
  fontSize: displayUnit(size),
  lineHeight: displayUnit(lineHeight),
});

export const TYPE = {
  question: { ...serif(33, 39), letterSpacing: -0.6 },
  title: { ...serif(26, 32), letterSpacing: -0.4 },
  headline: serif(19, 25),
  hero: { ...sized(19, 25), fontWeight: '600' },
  reading: sized(17, 27),
  body: sized(15, 21),
  section: { ...sized(14, 20), fontWeight: '600' },
  small: sized(13, 18),
  tiny: { ...sized(11, 15), fontWeight: '600' },
  capitals: { ...sized(11, 15), fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
