import type { FixRequest, LocationAccess } from './locationAccess';

// expo-location's browser watch neither asks for high accuracy nor reports a withdrawn permission.

let watchId: number | undefined;

/** A browser goes on saying "prompt" after a one-time grant, and after a dismissed prompt. */
let lastAnswer: LocationAccess = 'foreground';

const isRefusal = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state === 'granted' ? 'foreground' : 'denied';
  if (ask) {
    lastAnswer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('foreground'),
        (error) => resolve(isRefusal(error) ? 'denied' : 'foreground'),
        // The time counts from the user's answer, and only the answer is wanted.
        { timeout: 1000, maximumAge: Infinity },
      ),
    );
  }
  return lastAnswer;
}

export async function stopFixes(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

export async function startFixes({ onFix, onLost }: FixRequest): Promise<void> {
  await stopFixes();
  watchId = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy, speed }, timestamp }) =>
      onFix({ lat: latitude, lon: longitude, t: timestamp, accuracy, speed }),
    (error) => {
      // The watch outlives any other error, such as lost signal.
      if (!isRefusal(error)) return;
      lastAnswer = 'denied';
      onLost();
    },
    { enableHighAccuracy: true },
  );
}
