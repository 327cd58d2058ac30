import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LEGAL_PAGES, LegalDocument } from '@/components/account/legal/LegalDocument';
import NotFoundScreen from '../+not-found';

export default function LegalScreen(): ReactElement {
  const params = useLocalSearchParams<{ page: string }>();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  return page ? <LegalDocument page={page} /> : <NotFoundScreen />;
}
