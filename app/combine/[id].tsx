import type { ReactNode } from 'react';
import { CombineScreen } from '@/components/combine/CombineScreen';
import { DraftRoute } from '@/components/shell/DraftRoute';

export default function CombineRoute(): ReactNode {
  return <DraftRoute screen={CombineScreen} />;
}
