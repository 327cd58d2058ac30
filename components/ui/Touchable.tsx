import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { createSpaceKeyProps } from '@/utils/keyboard-props';

const FEEDBACK_CLASSES =
  'scale-100 active:scale-[0.98] active:opacity-80 web:transition web:duration-100 web:hover:brightness-110';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
}

/** A `Pressable` with the app's press and hover feedback. Its name comes from its text or `aria-label`. */
export function Touchable({
  className = '',
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // react-native-web handles the space key for buttons only.
  const keyProps =
    ['checkbox', 'radio', 'tab'].includes(role) && !props.disabled ? createSpaceKeyProps(onPress) : {};
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`${FEEDBACK_CLASSES} ${className}`}
      {...keyProps}
      {...props}
    />
  );
}
