import { idSchema } from '@renolark/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MakeoverForm } from '@/components/makeover/form/MakeoverForm';
import { useDraftPrefill } from '@/hooks/makeover/useDraftPrefill';
import { useLockOnEntry } from '@/hooks/quota/useLockOnEntry';

export default function NewMakeoverScreen(): ReactElement {
  const { from, project } = useLocalSearchParams<{ from?: string; project?: string }>();
  useDraftPrefill(idSchema.safeParse(from).data, idSchema.safeParse(project).data ?? null);
  useLockOnEntry('makeover');
  return <MakeoverForm />;
}
