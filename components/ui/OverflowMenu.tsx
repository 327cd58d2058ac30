import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { radii } from '@/config/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  label: string;
  items: MenuItem[];
  surface?: 'raised' | 'none';
}

export function OverflowMenu({ label, items, surface }: OverflowMenuProps): ReactElement {
  // In a browser, Paper's Menu focuses its anchor whenever it hides, which includes mounting hidden.
  // That is right only after a dismissal: otherwise it scrolls the page, or takes the focus from a sheet.
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'dismissed'>('unmounted');
  function selectItem(item: MenuItem): void {
    setMenuState('unmounted');
    item.onPress();
  }
  const anchor = (
    <IconButton
      icon="ellipsis-horizontal"
      label={label}
      surface={surface}
      onPress={() => setMenuState('open')}
    />
  );
  if (menuState === 'unmounted') return anchor;
  return (
    <Menu
      visible={menuState === 'open'}
      onDismiss={() => setMenuState('dismissed')}
      anchorPosition="bottom"
      contentStyle={styles.menu}
      anchor={anchor}
    >
      <View role="menu" aria-label={label}>
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            onPress={() => selectItem(item)}
            className="min-h-12 min-w-44 flex-row items-center gap-3 px-4"
          >
            <Icon name={item.icon} tone={item.isDestructive ? 'fault' : 'ink-soft'} />
            <Text tone={item.isDestructive ? 'fault' : 'ink'}>{item.label}</Text>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({ menu: { borderRadius: radii.field } });
