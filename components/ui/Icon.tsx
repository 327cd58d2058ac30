import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors } from '@/config/tokens';
import type { Tone } from './tones';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
