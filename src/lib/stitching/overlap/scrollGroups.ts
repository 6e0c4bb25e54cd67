import type { IndexPair } from './pairRanking';

/** Shots that overlaps connect, each with its scroll offset in its group. */
export interface ScrollGroups {
  areConnected(pair: IndexPair): boolean;
  connectPair(pair: IndexPair, shift: number): void;
  /** Shot indexes: groups by their first shot, and each group by offset. */
  getOrder(): number[];
}

export function createScrollGroups(shotCount: number): ScrollGroups {
  // A group's id is the lowest index among its shots.
  const shots = Array.from({ length: shotCount }, (_, index) => ({
    index,
    groupId: index,
    offset: 0,
  }));
  return {
    areConnected: ({ upperIndex, lowerIndex }) =>
      shots[upperIndex].groupId === shots[lowerIndex].groupId,
    connectPair({ upperIndex, lowerIndex }, shift) {
      const upper = { ...shots[upperIndex] };
      const lower = { ...shots[lowerIndex] };
      for (const shot of shots) {
        if (shot.groupId === lower.groupId) {
          shot.offset += upper.offset + shift - lower.offset;
        }
        if (shot.groupId === lower.groupId || shot.groupId === upper.groupId) {
          shot.groupId = Math.min(upper.groupId, lower.groupId);
        }
      }
    },
    getOrder: () =>
      [...shots]
        .sort(
          (a, b) =>
            a.groupId - b.groupId || a.offset - b.offset || a.index - b.index,
        )
        .map(({ index }) => index),
  };
}
