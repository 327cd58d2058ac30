import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/config/tokens';

/** The outline keeps a dark colour visible on the page. */
export function Swatch({ hex, size }: { hex: string; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle cx={size / 2} cy={size / 2} r={size / 2 - 1} fill={hex} stroke={colors.edge} />
    </Svg>
  );
}
