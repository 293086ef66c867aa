import { Text as NativeText, useWindowDimensions, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../state/theme';
import type { ColorRole } from '../theme/colors';
import { TYPE_SCALE, type TextVariant } from '../theme/typography';

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

interface Props extends TextProps {
  variant?: TextVariant;
  /** Replaces the variant's own colour. */
  tone?: ColorRole;
}

const LARGEST_SCALE = 2;

/** How much the system's text size enlarges ordinary text, for columns that must line up. */
export const useTextScale = (): number => Math.min(LARGEST_SCALE, useWindowDimensions().fontScale);

/** Large type is already legible, and commands are wide, so both grow less than ordinary text. */
const largestScaleOf = (variant: TextVariant) =>
  TYPE_SCALE[variant].size > 20 ? 1.4 : variant === 'mono' ? 1.5 : LARGEST_SCALE;

export function Text({ variant = 'body', tone, className = '', style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleOf(variant)}
      className={`type-${variant} ${className}`}
      style={[styles.tabular, tone && { color: colors[tone] }, style]}
      {...rest}
    />
  );
}
