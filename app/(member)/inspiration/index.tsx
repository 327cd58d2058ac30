import type { AnalysisSummary } from '@renolark/contract';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AnalysisIntro } from '@/components/inspiration/AnalysisIntro';
import { AnalysisQuotaCard } from '@/components/inspiration/AnalysisQuotaCard';
import { AnalysisRow } from '@/components/inspiration/AnalysisRow';
import { ScreenshotField } from '@/components/inspiration/ScreenshotField';
import { Dock } from '@/components/layout/Dock';
import { Header } from '@/components/layout/Header';
import { AiButton } from '@/components/quota/AiButton';
import { QuotaCostNote } from '@/components/quota/QuotaCostNote';
import { ErrorBanner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnalysisList } from '@/hooks/inspiration/useAnalyses';
import { useSubmitScreenshot } from '@/hooks/inspiration/useScreenshot';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { loadNextPage } from '@/hooks/usePagedList';
import { useInspirationDraftStore } from '@/stores/inspiration-draft';
import { playHaptic } from '@/utils/haptics';

const renderRow = ({ item }: { item: AnalysisSummary }): ReactElement => <AnalysisRow summary={item} />;

export default function InspirationScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration' });
  const list = useAnalysisList();
  const { screenshot } = useInspirationDraftStore();
  const { handleDenial } = useAiAccess('analysis');
  const { submission, uploadProgress } = useSubmitScreenshot();
  const [showsError, setShowsError] = useState(false);
  const listRef = useRef<FlatList<AnalysisSummary>>(null);

  function submitScreenshot(): void {
    setShowsError(!screenshot);
    if (!screenshot) return listRef.current?.scrollToOffset({ offset: 0 });
    playHaptic('tap');
    submission.mutate(screenshot, {
      onSuccess: ({ id }) => router.push(`/inspiration/${id}`),
      onError: (error) => handleDenial(error) && submission.reset(),
    });
  }

  const busyLabel =
    uploadProgress === undefined
      ? t('form.starting')
      : t('form.uploading', { percent: Math.round(uploadProgress * 100) });

  return (
    <View className="flex-1 bg-canvas">
      <Header title={t('title')} />
      <FlatList
        ref={listRef}
        data={list.data}
        renderItem={renderRow}
        initialNumToRender={4}
        onEndReached={() => loadNextPage(list)}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-3 px-5 pb-6 pt-2"
        ListHeaderComponent={
          <View className="gap-4">
            <Text tone="ink-soft">{t('purpose')}</Text>
            <ScreenshotField
              screenshot={screenshot}
              error={showsError && !screenshot && t('form.missing')}
              isReadOnly={submission.isPending}
            />
            <AnalysisQuotaCard />
            <RefreshErrorBanner query={list} />
            {list.data && (
              <Text role="heading" aria-level={2} variant="section" className="mt-2">
                {list.data.length > 0 ? t('past') : t('intro.title')}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryState query={list} skeleton={<Skeleton className="h-24" />}>
            {() => <AnalysisIntro />}
          </QueryState>
        }
      />
      <Dock>
        <ErrorBanner error={submission.error} />
        <QuotaCostNote kind="analysis" lead={t('form.duration')} />
        <AiButton
          feature="analysis"
          icon="sparkles-outline"
          label={t('form.analyse')}
          busyLabel={submission.isPending && busyLabel}
          progress={uploadProgress}
          onPress={submitScreenshot}
        />
      </Dock>
    </View>
  );
}
