import type { ReactNode } from 'react';
import { LegalScreen } from '@/components/settings/LegalScreen';
import { PRIVACY_POLICY } from '@/lib/copy/legal';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen document={PRIVACY_POLICY} />;
}
