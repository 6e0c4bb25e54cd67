import type { ReactNode } from 'react';
import { LegalScreen } from '@/components/settings/LegalScreen';
import { TERMS_OF_USE } from '@/lib/copy/legal';

export default function TermsRoute(): ReactNode {
  return <LegalScreen document={TERMS_OF_USE} />;
}
