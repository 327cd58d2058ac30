import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const BORDER_CLASSES = { brass: 'border-brass', edge: 'border-edge', fault: 'border-fault' };

export function DashedFrame({
  tone = 'brass',
  className = '',
  ...props
}: ViewProps & { tone?: keyof typeof BORDER_CLASSES }): ReactElement {
  return (
    <View
      className={`justify-center rounded-photo border border-dashed ${BORDER_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
