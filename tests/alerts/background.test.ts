import { beforeEach, expect, it, vi } from 'vitest';
import { createApi } from '../../core/api/client';
import { DAY, MINUTE } from '../../core/clock';
import { backgroundChecks } from '../../state/alerts/background';
import { notifier } from '../../state/alerts/notifications';
import { endSession, useSession } from '../../state/session';
import { alertScene } from './scene';

// The phone's own code against the real API, with Expo's native modules stood in for.
const phone = vi.hoisted(() => ({
  tasks: new Map<string, (body: object) => Promise<number>>(),
  running: new Set<string>(),
  shown: [] as any[],
  token: null as string | null,
  granted: true,
  isExpoGo: false,
}));

vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { currentState: 'background' },
}));
vi.mock('react-native-toast-message', () => ({ default: {} }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async () => null,
    setItem: async () => {},
    getAllKeys: async () => [],
    multiRemove: async () => {},
  },
}));
vi.mock('../../state/tokenStore', () => ({
  tokenStore: { read: async () => phone.token, erase: async () => {} },
}));
vi.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: any) => phone.tasks.set(name, task),
  isTaskRegisteredAsync: async (name: string) => phone.running.has(name),
  unregisterTaskAsync: async (name: string) => phone.running.delete(name),
}));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => (phone.isExpoGo ? 1 : 2),
  registerTaskAsync: async (name: string) => phone.running.add(name),
  unregisterTaskAsync: async (name: string) => phone.running.delete(name),
}));
vi.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  startLocationUpdatesAsync: async (name: string) => phone.running.add(name),
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: phone.granted, canAskAgain: false }),
  scheduleNotificationAsync: async (request: object) => phone.shown.push(request),
  getLastNotificationResponse: () => ({ notification: { request: phone.shown.at(-1) } }),
  clearLastNotificationResponse() {},
  dismissAllNotificationsAsync: async () => (phone.shown = []),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const scene = alertScene();
const wake = (task: string, data: object | null = null) =>
  phone.tasks.get(`skyweft.alerts.${task}`)!({ data });

async function signedIn(...places: Parameters<typeof scene.backend.signUp>) {
  const user = await scene.backend.signUp(...places);
  phone.token = user.token;
  return user;
}

beforeEach(() => {
  Object.assign(phone, { shown: [], token: null, granted: true, isExpoGo: false });
  useSession.setState({ restored: false, token: null });
  backgroundChecks.define(
    createApi({ baseUrl: scene.backend.url, token: () => useSession.getState().token }),
  );
});

it('raises one local notification however many tasks find the alert, and a tap names its cell', async () => {
  const user = await signedIn();
  await scene.detect(scene.hail(20, 60));
  await Promise.all([wake('periodic'), wake('location')]);
  await wake('periodic');
  expect(phone.shown).toMatchObject([
    { content: { title: 'Very large hail 20 km SW of Norman' }, trigger: { channelId: 'severe' } },
  ]);
  const open = vi.fn();
  notifier.onTap(open);
  const [{ lat, lon, cellId }] = (await user.get('/alerts')).body;
  expect(open.mock.calls).toMatchObject([[{ lat, lon, cellId }]]);
});

it('reports a rounded position, and hears of the storm that it has driven up to', async () => {
  const user = await signedIn([{ lat: 36.15, lon: -95.99, isCurrent: true }]);
  await scene.detect(scene.hail());
  await wake('location', { locations: [{ coords: { latitude: 35.22123, longitude: -97.43987 } }] });
  expect((await user.get('/places')).body).toMatchObject([{ lat: 35.22, lon: -97.44 }]);
  expect(phone.shown).toMatchObject([{ content: { title: 'Large hail 20 km SW of you' } }]);
});

it('repeats an unchanged position every 15 minutes, so that it still counts as the user’s', async () => {
  await signedIn([]);
  const { clock, ctx } = scene.backend;
  const ages = [];
  for (const minutes of [0, 14, 1]) {
    clock.advance(minutes * MINUTE);
    const fix = { coords: { latitude: 35.22, longitude: -97.44 }, timestamp: clock.now() };
    await wake('location', { locations: [fix] });
    const { at } = await ctx.db.one<any>('select located_at as at from places');
    ages.push((clock.now() - at) / MINUTE);
  }
  expect(ages).toEqual([0, 14, 0]);
});

it('keeps an alert that it may not show, until it may', async () => {
  await signedIn();
  await scene.detect(scene.hail());
  phone.granted = false;
  await wake('periodic');
  expect(phone.shown).toEqual([]);
  phone.granted = true;
  await wake('periodic');
  expect(phone.shown).toHaveLength(1);
});

it('clears its notifications, which name places, at sign-out', async () => {
  await signedIn();
  await scene.detect(scene.hail());
  await wake('periodic');
  expect(phone.shown).toHaveLength(1);
  await endSession();
  expect(phone.shown).toEqual([]);
});

it('stops by itself once the trial has ended', async () => {
  await signedIn();
  await backgroundChecks.switchTo('located');
  scene.backend.clock.advance(30 * DAY);
  await wake('periodic');
  expect(phone.running.size).toBe(0);
});

it('starts and stops the system’s tasks, and none in Expo Go', async () => {
  const switchTo = async (mode: any) => [await backgroundChecks.switchTo(mode), phone.running.size];
  expect(await switchTo('located')).toEqual(['located', 2]);
  expect(await switchTo('periodic')).toEqual(['periodic', 1]);
  expect(await switchTo('off')).toEqual(['off', 0]);
  phone.isExpoGo = true;
  expect(await switchTo('located')).toEqual(['unsupported', 0]);
});
