import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ConfirmationProps {
  question: string;
  confirm: ButtonProps;
  cancel: ButtonProps;
}

// Drawn in the footer, because iOS cannot present a dialog over a sheet.
function Confirmation({ question, confirm, cancel }: ConfirmationProps): ReactElement {
  return (
    <View className="gap-3 rounded-card bg-raised p-4">
      <Text role="alert" variant="item" numberOfLines={3}>
        {question}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button variant="outlined" className="grow" {...cancel} />
        <Button variant="deleting" className="grow" {...confirm} />
      </View>
    </View>
  );
}

interface FormSheetProps extends PropsWithChildren {
  title: string;
  /** While true, closing asks for confirmation. */
  isDirty: boolean;
  error: Error | null;
  submit?: ButtonProps;
  deletion?: { label: string; recordName: string; onConfirm(): void };
  onClose(): void;
}

export function FormSheet({
  title,
  isDirty,
  error,
  submit,
  deletion,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pendingAction, setPendingAction] = useState<'discard' | 'delete' | null>(null);
  const cancelAction = (): void => setPendingAction(null);

  function renderFooter(): ReactNode {
    if (pendingAction === 'discard') {
      return (
        <Confirmation
          question={t('planner.form.discardQuestion')}
          confirm={{ label: t('planner.form.discard'), onPress: onClose }}
          cancel={{ label: t('planner.form.keepEditing'), onPress: cancelAction }}
        />
      );
    }
    if (pendingAction === 'delete' && deletion) {
      return (
        <Confirmation
          question={t('planner.form.deleteQuestion', { name: deletion.recordName })}
          confirm={{ label: t('common.delete'), onPress: deletion.onConfirm }}
          cancel={{ label: t('common.cancel'), onPress: cancelAction }}
        />
      );
    }
    if (!submit && !error) return null;
    return (
      <View className="gap-2">
        <ErrorBanner error={error} />
        <View className="flex-row gap-3">
          {deletion && (
            <Button
              variant="deleting"
              label={deletion.label}
              onPress={() => setPendingAction('delete')}
              className="shrink"
            />
          )}
          {submit && <Button className="shrink grow" {...submit} />}
        </View>
      </View>
    );
  }

  return (
    <Sheet
      title={title}
      footer={renderFooter()}
      onClose={isDirty ? () => setPendingAction('discard') : onClose}
    >
      {children}
    </Sheet>
  );
}
