import type { ReactNode } from 'react';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { DraftRoute } from '@/components/shell/DraftRoute';

export default function EditorRoute(): ReactNode {
  return <DraftRoute screen={EditorScreen} />;
}
