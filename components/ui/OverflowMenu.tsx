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
  const [isOpen, setIsOpen] = useState(false);
  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      contentStyle={styles.menu}
      anchor={
        <IconButton
          icon="ellipsis-horizontal"
          label={label}
          surface={surface}
          onPress={() => setIsOpen(true)}
        />
      }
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
