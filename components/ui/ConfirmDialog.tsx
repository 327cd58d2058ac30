import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { colors, layout, radii } from '@/config/tokens';
import { Button, type ButtonProps } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
}

/** A dialog that is open for as long as it is mounted. `confirm` defaults to the deleting variant. */
export function ConfirmDialog({
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer label={title} onClose={onCancel}>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView style={styles.content} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className="gap-3 p-6 pb-3">
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text tone="ink-soft">{message}</Text>
            {children}
            <View className="mt-2 gap-1">
              <Button variant="deleting" {...confirm} />
              <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </Dialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: layout.columnWidth - 2 * layout.gutter,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.groove,
  },
  // Cancels the margin that Paper gives a dialog's first child.
  content: { marginTop: 0 },
});
