// Stands in for expo-location and expo-task-manager. It refuses what their native code refuses.
import { AppState, Platform } from 'react-native';

const tasks = new Map();

/** `answer` is what the user picks when asked: always, whileInUse, approximate or denied. */
export const gps = {};

export const resetGps = () =>
  Object.assign(gps, {
    answer: 'always',
    servicesOn: true,
    broken: false,
    prompts: [],
    task: undefined,
    watchers: new Set(),
  });

export const isListening = () => !!gps.task || gps.watchers.size > 0;

const toLocation = ({ lat, lon, t, accuracy, speed }) => ({
  timestamp: t,
  coords: { latitude: lat, longitude: lon, accuracy, speed },
});

/** A batch that the system had queued reaches the task even after the task was stopped. */
export const runTask = (fixes) =>
  Promise.all(
    [...tasks.values()].map((task) =>
      task({ data: { locations: fixes.map(toLocation) }, error: null }),
    ),
  );

export async function deliver(fixes) {
  gps.watchers.forEach((watcher) => fixes.map(toLocation).forEach((location) => watcher(location)));
  if (gps.task) await runTask(fixes);
}

function permission(prompt, allowed) {
  const asked = gps.prompts.includes(prompt);
  const granted = asked && allowed;
  return { granted, status: granted ? 'granted' : asked ? 'denied' : 'undetermined' };
}

function foreground() {
  const rough = gps.answer === 'approximate';
  const accuracy = Platform.select({
    ios: rough ? 'reduced' : 'full',
    android: rough ? 'coarse' : 'fine',
  });
  return { ...permission('foreground', gps.answer !== 'denied'), [Platform.OS]: { accuracy } };
}

const background = () => permission('background', gps.answer === 'always');

const asking = (prompt, read) => async () => {
  if (!gps.prompts.includes(prompt)) gps.prompts.push(prompt);
  return read();
};

function mustBeUsable() {
  if (!foreground().granted || !gps.servicesOn || gps.broken)
    throw new Error('Location is unavailable');
}

export const taskManager = { defineTask: (name, task) => tasks.set(name, task) };

export const location = {
  Accuracy: { Highest: 5 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => gps.servicesOn,
  getForegroundPermissionsAsync: async () => foreground(),
  getBackgroundPermissionsAsync: async () => background(),
  requestForegroundPermissionsAsync: asking('foreground', foreground),
  requestBackgroundPermissionsAsync: asking('background', background),
  hasStartedLocationUpdatesAsync: async () => !!gps.task,

  async watchPositionAsync(_, watcher) {
    mustBeUsable();
    gps.watchers.add(watcher);
    return { remove: () => gps.watchers.delete(watcher) };
  },

  async startLocationUpdatesAsync(name, options) {
    mustBeUsable();
    if (!tasks.has(name)) throw new Error(`No task named ${name}`);
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('A foreground service cannot start in the background');
    }
    gps.task = options;
  },

  async stopLocationUpdatesAsync() {
    if (!gps.task) throw new Error('The task is not running');
    gps.task = undefined;
  },
};
