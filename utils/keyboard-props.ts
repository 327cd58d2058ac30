import { Platform } from 'react-native';

const ARROW_DIRECTIONS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** Returns the props that make a view focusable in a browser and report its arrow keys as -1, 0 or 1. */
export function createArrowKeyProps(onArrowKey: (directionX: number, directionY: number) => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const direction = ARROW_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      onArrowKey(...direction);
    },
  };
}

export function createSpaceKeyProps(onSpaceKey: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onSpaceKey();
    },
  };
}
