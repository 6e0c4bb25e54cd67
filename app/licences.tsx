import type { ReactNode } from 'react';
import { LegalScreen } from '@/components/settings/LegalScreen';
import { LICENCES } from '@/lib/copy/legal';

export default function LicencesRoute(): ReactNode {
  return <LegalScreen document={LICENCES} />;
}
