import type { ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MANAGE_ACTIONS, type ManageAction } from './store-state';

const useManageSheetStore = create<{ onSelect: ((action: ManageAction | null) => void) | null }>(() => ({
  onSelect: null,
}));

/** Opens the sheet, and resolves to the chosen action or to null. */
export async function requestManageAction(): Promise<ManageAction | null> {
  const action = await new Promise<ManageAction | null>((onSelect) =>
    useManageSheetStore.setState({ onSelect }),
  );
  useManageSheetStore.setState({ onSelect: null });
  return action;
}

/** Stands in for the store's own subscription settings. */
export function ManageSheet(): ReactElement | null {
  const onSelect = useManageSheetStore((state) => state.onSelect);
  if (!onSelect) return null;
  const content = (
    <View className="flex-1 items-center justify-center bg-scrim p-5">
      <View className="w-full max-w-80 gap-2 rounded-card border border-note bg-panel p-4">
        <Text role="heading" variant="item" tone="note" className="mb-1">
          Dev store
        </Text>
        {MANAGE_ACTIONS.map((action) => (
          <Button
            key={action.label}
            variant="outlined"
            label={action.label}
            onPress={() => onSelect(action)}
          />
        ))}
        <Button variant="text" label="Done" onPress={() => onSelect(null)} />
      </View>
    </View>
  );
  // iOS cannot present a Modal over a sibling one, such as the account deletion dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent aria-label="Dev store" onRequestClose={() => onSelect(null)}>
      {content}
    </Modal>
  );
}
