import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const FEEDBACK_CLASSES =
  'scale-100 active:scale-[0.98] active:opacity-80 web:transition web:duration-100 web:hover:brightness-110';

/** A `Pressable` with the app's press and hover feedback. Its name comes from its text or `aria-label`. */
export function Touchable({
  className = '',
  role = 'button',
  ...props
}: Omit<PressableProps, 'style'>): ReactElement {
  return <Pressable role={role} className={`${FEEDBACK_CLASSES} ${className}`} {...props} />;
}
