import type { ProjectDetail } from '@renolark/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dock } from '@/components/layout/Dock';
import { Header } from '@/components/layout/Header';
import { NewMakeoverButton } from '@/components/makeover/NewMakeoverButton';
import { Button } from '@/components/ui/Button';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { ProjectDialogs, type ProjectDialog } from './ProjectDialogs';
import { PROJECT_TABS, ProjectTabs } from './ProjectTabs';

export function ProjectScreen({
  project,
  onDelete,
}: {
  project: ProjectDetail;
  onDelete(): void;
}): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = PROJECT_TABS.find((candidate) => candidate === params.tab) ?? 'phases';
  const [dialog, setDialog] = useState<ProjectDialog | null>(null);
  return (
    <View className="flex-1 bg-canvas">
      <Header title={project.name} fallbackHref="/projects">
        <OverflowMenu
          label={t('common.moreActions')}
          items={[
            {
              label: t('planner.project.edit'),
              icon: 'create-outline',
              onPress: () => setDialog({ type: 'projectForm' }),
            },
            {
              label: t('planner.project.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setDialog({ type: 'projectDeletion' }),
            },
          ]}
        />
      </Header>
      <ProjectTabs
        project={project}
        tab={tab}
        onSelectTab={(selectedTab) => router.setParams({ tab: selectedTab })}
        onOpenDialog={setDialog}
      />
      <Dock>
        {tab === 'phases' && (
          <Button
            icon="add"
            label={t('planner.phase.add')}
            onPress={() => setDialog({ type: 'phaseForm' })}
          />
        )}
        {tab === 'shopping' && (
          <Button icon="add" label={t('planner.item.add')} onPress={() => setDialog({ type: 'itemForm' })} />
        )}
        {tab === 'makeovers' && <NewMakeoverButton projectId={project.id} />}
      </Dock>
      {dialog && (
        <ProjectDialogs
          project={project}
          dialog={dialog}
          onDeleteProject={onDelete}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
