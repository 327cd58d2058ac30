import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/ui/DeleteDialog';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useDeleteChat } from '@/hooks/chat/useChats';

interface ChatMenuProps {
  chatId: string;
  label: string;
  surface?: 'none';
  onDeleted?(): void;
}

export function ChatMenu({ chatId, label, surface, onDeleted }: ChatMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteChat(chatId);
  return (
    <>
      <OverflowMenu
        label={label}
        surface={surface}
        items={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsDialogOpen(true),
          },
        ]}
      />
      {isDialogOpen && (
        <DeleteDialog
          texts={t('chat.delete', { returnObjects: true })}
          deletion={deletion}
          onDeleted={onDeleted}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
