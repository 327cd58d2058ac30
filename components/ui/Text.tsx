import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { TEXT_CLASSES, type Tone } from './tones';

const VARIANT_CLASSES = {
  poster: 'font-headline text-poster',
  page: 'font-headline text-page',
  section: 'font-headline text-section',
  crest: 'font-headline text-crest',
  item: 'font-strong text-item',
  prose: 'font-body text-prose',
  detail: 'font-body text-detail',
  label: 'font-label text-detail',
  fine: 'font-label text-fine',
  kicker: 'font-strong text-kicker uppercase',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Uses figures of equal width, for prices and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'prose',
  tone = variant === 'kicker' ? 'brass' : 'ink',
  isTabular,
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${TEXT_CLASSES[tone]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...props}
    />
  );
}
