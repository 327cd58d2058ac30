import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/config/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  main: { tone: 'brass-ink', shape: 'min-h-14 px-5', enabled: 'bg-brass', disabled: 'bg-raised' },
  outlined: {
    tone: 'ink',
    shape: 'min-h-12 border px-4',
    enabled: 'border-edge',
    disabled: 'border-raised bg-raised',
  },
  deleting: {
    tone: 'fault',
    shape: 'min-h-12 border px-4',
    enabled: 'border-fault',
    disabled: 'border-raised bg-raised',
  },
  text: { tone: 'brass', shape: 'min-h-11 min-w-11 px-2', enabled: '', disabled: '' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** While set, the button shows this text with a spinner and ignores presses. */
  busyLabel?: string | false;
  /** Fills the button from the left, from 0 to 1. */
  progress?: number;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  isDisabled = false,
  busyLabel,
  progress,
  className = '',
}: ButtonProps): ReactElement {
  const { shape, enabled, disabled, tone: enabledTone } = VARIANTS[variant];
  const tone = isDisabled ? 'ink-faint' : enabledTone;
  return (
    <Touchable
      aria-label={busyLabel || label}
      aria-busy={Boolean(busyLabel)}
      disabled={isDisabled || Boolean(busyLabel)}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-card py-2 ${shape} ${isDisabled ? disabled : enabled} ${className}`}
    >
      {variant === 'main' && !isDisabled && (
        <LinearGradient
          colors={[colors['brass-light'], colors.brass]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {progress !== undefined && (
        <View className="absolute bottom-0 left-0 h-1 bg-brass-ink" style={{ width: `${progress * 100}%` }} />
      )}
      {busyLabel ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="item" tone={tone} className="shrink text-center">
        {busyLabel || label}
      </Text>
    </Touchable>
  );
}
