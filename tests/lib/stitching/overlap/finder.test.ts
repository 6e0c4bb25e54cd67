import { CancelledError } from '@/lib/async/task';
import { setUpFinder } from './harness';
import { drawScreens, getNumberedLines } from './screens';

describe('findOrder', () => {
  test.each([
    ['orders shots picked as 3, 1, 2', [1200, 0, 600], [0, 600, 1200], {}],
    ['keeps an order that is right', [0, 600, 1200], [0, 600, 1200], {}],
    [
      'orders shots that all overlap each other',
      [0, 400, 200],
      [0, 200, 400],
      {},
    ],
    [
      'keeps shots without an overlap in their order',
      [6000, 0, 3000],
      [6000, 0, 3000],
      {},
    ],
    [
      'orders each run on its own',
      [4600, 600, 4000, 0],
      [4000, 4600, 0, 600],
      {},
    ],
    ['puts a duplicate beside its original', [0, 600, 0], [0, 0, 600], {}],
    [
      'orders look-alike rows',
      [1900, 0, 1250, 2500, 600],
      [0, 600, 1250, 1900, 2500],
      { getLines: getNumberedLines },
    ],
  ])('%s', async (_, scrollTops, expected, options) => {
    const { finder, sources } = setUpFinder(drawScreens(scrollTops, options));
    const order = await finder.findOrder(sources);
    expect(order.map((assetId) => scrollTops[assetId])).toEqual(expected);
  });
});

describe('a finder', () => {
  const screens = drawScreens([1200, 0, 600]);

  test('matches the given order, so that the user can override findOrder', async () => {
    const { finder, sources } = setUpFinder(screens);
    await finder.findOrder(sources);
    expect(await finder.matchSeams(sources)).toMatchObject([
      { kind: 'unsure' },
      { kind: 'overlap', seam: { upperId: '1', lowerId: '2', shift: 600 } },
    ]);
  });

  test('reads each source once, also for concurrent calls', async () => {
    const { finder, sources, draftFiles } = setUpFinder(screens);
    const readFile = jest.spyOn(draftFiles, 'readFile');
    await Promise.all([finder.matchSeams(sources), finder.findOrder(sources)]);
    await finder.matchSeams([...sources].reverse());
    expect(readFile).toHaveBeenCalledTimes(3);
  });

  test('retries a source that failed to load', async () => {
    const { finder, sources, draftFiles } = setUpFinder(screens);
    jest.spyOn(draftFiles, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(finder.matchSeams(sources)).rejects.toThrow('EIO');
    expect(await finder.matchSeams(sources)).toHaveLength(2);
  });

  describe.each(['matchSeams', 'findOrder'])('in %s', (method) => {
    test('reports progress that rises from 0 to 1', async () => {
      const { finder, sources } = setUpFinder(screens);
      const values = [];
      await finder[method](sources, {
        onProgress: (value) => values.push(value),
      });
      expect(values).toEqual([0, ...values.slice(1, -1).sort(), 1]);
    });

    test('stops reading sources once cancelled', async () => {
      const { finder, sources, draftFiles } = setUpFinder(screens);
      const readFile = jest.spyOn(draftFiles, 'readFile');
      const controller = new AbortController();
      const task = {
        signal: controller.signal,
        onProgress: (value) => value > 0 && controller.abort(),
      };
      await expect(finder[method](sources, task)).rejects.toThrow(
        CancelledError,
      );
      expect(readFile).not.toHaveBeenCalledWith('2.png');
    });
  });
});
