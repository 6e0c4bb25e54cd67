import type { ReactNode } from 'react';
import { ExportScreen } from '@/components/export/ExportScreen';
import { DraftRoute } from '@/components/shell/DraftRoute';

export default function ExportRoute(): ReactNode {
  return <DraftRoute screen={ExportScreen} />;
}
