import 'react-native-gesture-handler/jestSetup';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppModelContext } from '@/lib/stores/context';
import { createTestApp, TEST_PNG } from '../support/testApp';

// The browser tests run react-native-web. These load the native builds of the
// router and the UI libraries instead.

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const WAIT_OPTIONS = { timeout: 10_000 };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(button));
}

/** No layout engine runs here, so each measured view is given a size. */
function layOutViews() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 400, height: 600 } };
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  );
  for (const view of views) fireEvent(view, 'layout', { nativeEvent });
}

async function renderApp(pickedFileCount) {
  const app = createTestApp();
  for (let index = 0; index < pickedFileCount; index++)
    app.incomingFiles.set(`picked-${index}`, TEST_PNG);
  renderRouter('./app', {
    wrapper: ({ children }) => (
      <AppModelContext value={app}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </AppModelContext>
    ),
  });
  await screen.findByText('Imports today: 0/5');
  layOutViews();
}

test('the screens from Import to Export render', async () => {
  await renderApp(2);
  await pressButton('Import');
  await pressButton('Combine');
  await screen.findByText('200 × 800 px');
  layOutViews();
  await pressButton('Continue');
  await pressButton('Scan');
  layOutViews();
  const label = await screen.findByRole('button', {
    name: /^Email suggestion/,
  });
  fireEvent(label, 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await pressButton('Hide');
  await pressButton('Export');
  expect(
    await screen.findByText(
      '4 names, 2 phone numbers, 2 faces and 1 email are still visible',
    ),
  ).toBeOnTheScreen();
});

test('Settings and the Paywall render', async () => {
  await renderApp(0);
  await pressButton('Settings');
  await pressButton('See Pro');
  expect(await screen.findByText('$4.99')).toBeOnTheScreen();
});
