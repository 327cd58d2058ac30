import { getThumbnailUrl, type ProjectDetail } from '@renolark/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROOM_ICONS } from '@/components/rooms/room-icons';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listTasks } from '@/utils/planner/tasks';
import { ProjectProgress } from './ProjectProgress';
import { SyncTag } from './SyncTag';

function ProjectCover({ project }: { project: ProjectDetail }): ReactElement {
  const imageUrl = project.makeovers.find((makeover) => makeover.resultImageUrl)?.resultImageUrl;
  if (imageUrl)
    return <Photo url={getThumbnailUrl(imageUrl)} alt="" className="h-[60px] w-20 rounded-thumbnail" />;
  return (
    <View className="h-[60px] w-20 items-center justify-center rounded-thumbnail bg-brass-wash">
      <Icon name={ROOM_ICONS[project.roomType]} size={24} tone="brass" />
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const nextTask = listTasks(project).find((task) => !task.done);
  return (
    <Touchable role="link" onPress={() => router.push(`/project/${project.id}`)} className="rounded-card">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <ProjectCover project={project} />
          <View className="flex-1">
            <Text variant="crest" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="detail" tone="ink-faint">
              {t(`common.rooms.${project.roomType}`)}
            </Text>
          </View>
          <Icon name="chevron-forward" tone="ink-faint" />
        </View>
        <SyncTag projectId={project.id} />
        <ProjectProgress project={project} />
        {nextTask && (
          <View className="border-t border-groove pt-3">
            <Text variant="detail" tone="ink-soft" numberOfLines={1}>
              {t('planner.project.nextTask', { title: nextTask.title })}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
});
