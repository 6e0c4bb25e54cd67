import { useCallback, useState } from 'react';
import type { TaskOptions } from '@/lib/async/task';
import { type TaskState, useTask } from '@/lib/hooks/useTask';
import type { CombineLayout, SourceImage } from '@/lib/schemas/draft';
import {
  createOverlapFinder,
  type SeamMatch,
} from '@/lib/stitching/overlap/finder';
import { orderSources } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';

export interface Overlaps {
  /** One for each adjacent pair, in the current order. */
  matches: SeamMatch[];
  /** The order and sure seams that "Join shots" applies. */
  joined: Pick<CombineLayout, 'order' | 'seams'>;
}

export interface OverlapSearch {
  state: TaskState<Overlaps | null>;
  cancelSearch(): void;
  restartSearch(): void;
}

/** Searches for overlaps whenever `order` changes. A cancelled search gives null. */
export function useOverlaps(
  allSources: SourceImage[],
  order: string[],
): OverlapSearch {
  const { services } = useAppModel();
  const [finder] = useState(() => createOverlapFinder(services));
  const [isCancelled, setIsCancelled] = useState(false);

  const [state, retrySearch] = useTask(
    useCallback(
      async ({ signal, onProgress }: TaskOptions): Promise<Overlaps | null> => {
        if (isCancelled) return null;
        const sources = orderSources(allSources, order);
        const matches = await finder.matchSeams(sources, {
          signal,
          onProgress,
        });
        const bestOrder = await finder.findOrder(sources, { signal });
        const bestMatches = await finder.matchSeams(
          orderSources(allSources, bestOrder),
          { signal },
        );
        const seams = bestMatches.flatMap((match) =>
          match.kind === 'overlap' ? match.seam : [],
        );
        return { matches, joined: { order: bestOrder, seams } };
      },
      [allSources, finder, isCancelled, order],
    ),
  );

  return {
    state,
    cancelSearch: () => setIsCancelled(true),
    restartSearch() {
      setIsCancelled(false);
      retrySearch();
    },
  };
}
