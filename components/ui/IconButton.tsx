import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SURFACE_CLASSES = { raised: 'bg-raised', veil: 'bg-veil', none: '' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  surface?: keyof typeof SURFACE_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = 'raised',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${SURFACE_CLASSES[surface]}`}
    >
      <Icon name={icon} tone={isDisabled ? 'ink-faint' : 'ink'} />
    </Touchable>
  );
}
