import { getThumbnailUrl, type IdeaSummary } from '@renolark/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCostRange } from './format';
import { ProfessionalTag } from './ProfessionalTag';

export const IdeaCard = memo(function IdeaCard({ idea }: { idea: IdeaSummary }): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.push(`/idea/${idea.id}`)} className="gap-2 rounded-card">
      <Photo
        url={getThumbnailUrl(idea.imageUrl)}
        alt=""
        className="aspect-[4/3] w-full justify-end rounded-card p-2"
      >
        {idea.proRequired && <ProfessionalTag />}
      </Photo>
      <View className="gap-0.5 px-0.5">
        <Text variant="label">{idea.title}</Text>
        <Text variant="fine" tone="brass" isTabular>
          {formatCostRange(idea)}
        </Text>
      </View>
    </Touchable>
  );
});

export function IdeaCardSkeleton({ className }: { className: string }): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <Skeleton className="aspect-[4/3] w-full" />
      <Skeleton className="h-4 w-4/5" />
      <Skeleton className="h-3.5 w-2/5" />
    </View>
  );
}
