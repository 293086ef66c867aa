import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Location from 'expo-location';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { useWelcome } from '../../state/account/welcome';
import { queryClient } from '../../state/queryClient';
import { beginSession, endSession } from '../../state/session';
import { createSessionApi } from '../../state/sessionApi';
import { PALETTES } from '../../theme/colors';
import { Providers } from '../../ui/root/Providers';

const world = JSON.parse(process.env.TEST_WORLD);

// As in the release, no billing, push or translator is handed in.
const services = { api: createSessionApi(world.url), clock: { now: () => world.now } };

const ROUTES = readdirSync('app', { recursive: true }).filter(
  (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
);

configure({ asyncUtilTimeout: 90_000 });

// Reanimated's own mock leaves these out.
const reanimated = jest.requireMock('react-native-reanimated');
reanimated.useReducedMotion = () => false;
reanimated.makeMutable = reanimated.useSharedValue;

// gifted-charts leaves timers behind, which would fire after Jest has torn down.
const timers = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, _, parameters) {
    timers.push(start(...parameters));
    return timers.at(-1);
  },
});
afterAll(() => timers.forEach(clearTimeout));

let errors;

beforeEach(() => {
  setupAllComponents();
  Location.willAnswer({});
  registerCSS(world.styles[Platform.OS], { inlineRem: 16 });
  errors = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  const logged = errors.mock.calls.map((call) => call.join(' '));
  cleanup();
  await endSession();
  errors.mockRestore();
  // Answers from a real server arrive when they will, not inside act().
  expect(logged.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});

/** Waits out the calls under way, and those that their answers lead to. */
async function settle() {
  let quietChecks = 0;
  await waitFor(
    () => {
      quietChecks = queryClient.isFetching() ? 0 : quietChecks + 1;
      expect(quietChecks).toBeGreaterThan(3);
    },
    { interval: 10 },
  );
}

/** Opens the app on a route's file, and waits until that screen is up and has its data. */
async function open(file: string) {
  if (!file.startsWith('(auth)')) {
    await beginSession(world.token, () =>
      useWelcome.setState({ pending: file === 'location.tsx' }),
    );
  }
  const files = getMockContext('app');
  const { default: Screen, ...rest } = files(`./${file}`);
  const route = { ...rest, default: jest.fn(() => <Screen />) };
  const context = Object.assign((id) => (id === `./${file}` ? route : files(id)), files);
  render(
    <Providers services={services}>
      <ExpoRoot context={context} location={`/${file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`} />
    </Providers>,
  );
  await waitFor(() => expect(route.default).toHaveBeenCalled());
  await settle();
  // Nothing is measured here, and charts and lists draw only once they have a size.
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 600 } };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () =>
    measured.forEach(({ props }) => props.onLayout({ nativeEvent, persist() {} })),
  );
  await settle();
}

test.each(ROUTES)('%s renders', async (file) => {
  await open(file);
  expect(screen.queryByText(/ran into a problem|No connection/)).toBeNull();
  expect(screen.getAllByText(/\w/).length).toBeGreaterThan(0);
});

test('classes become native styles', async () => {
  await open('(tabs)/index.tsx');
  expect(await screen.findByText('Next 48 hours')).toHaveStyle({
    color: PALETTES.light.quiet,
    fontFamily: 'Figtree-Bold',
    fontSize: 13,
    lineHeight: 17,
    textTransform: 'uppercase',
    flexGrow: 1,
  });
});

test('without a billing service, the plan comes from the account and nothing can be bought', async () => {
  await open('(account)/account.tsx');
  expect(screen.getByText('Trial: 30 days left')).toBeOnTheScreen();
  expect(screen.getByText('Purchases are not available in this build.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Restore purchases/ })).toBeDisabled();
});

const press = async (label: string) => fireEvent.press(await screen.findByText(label));

test.each([
  ['is denied', { foreground: 'denied' }, /can’t follow you/],
  ['is switched off on the phone', { foreground: 'granted' }, /position could not be found/],
])('when location %s, place search takes over', async (_, answers, reason) => {
  Location.willAnswer(answers);
  await open('location.tsx');
  await press('Use my location');
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search for a place')).toBeOnTheScreen();
});

test('denying background location and notifications still leads to the forecast', async () => {
  const position = { coords: { latitude: 35.2226, longitude: -97.4395 } };
  Location.willAnswer({ foreground: 'granted', background: 'denied', position });
  await open('location.tsx');
  await press('Use my location');
  await press('Allow in the background');
  await screen.findByText('Allow notifications');
  await press('Not now');
  expect(await screen.findByText('Next 48 hours')).toBeOnTheScreen();
});
