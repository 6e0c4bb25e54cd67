import { lifecycle } from '@/lib/services/native/lifecycle';
import { emitAppState } from './support';

jest.mock('../../../../modules/blotshot-system', () => ({
  BlotshotSystem: { getElapsedMs: () => 1234.5 },
}));

test('forwards only the three lifecycle states', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach(
    emitAppState,
  );
  expect(listener.mock.calls.flat()).toEqual([
    'inactive',
    'background',
    'active',
  ]);
});

test('reads the native clock', () => {
  expect(lifecycle.getElapsedMs()).toBe(1234.5);
});
