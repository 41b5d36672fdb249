/** Renders the real App on a fake device. Importing this module sets up the timers for the file. */
import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { toast } from 'sonner-native';

import { App } from '@/App';
import type { AppData } from '@/models/appData';
import { loadTables } from '@/store/loadTables';
import { seedStorage } from '@dev/standIns/memoryStorage';

import { createFakeDevice, type DeviceState, type FakeDevice } from './fakeDevice';

// Timers fire only through `advanceTimers`, so a slow machine cannot expire a toast mid-test.
jest.useFakeTimers({ doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'] });

const appStateListeners = new Set<(status: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
});

// Toasts live in a module-level store, which would carry them into the next test.
afterEach(() => act(() => void toast.dismiss()));

/** Runs the timers that are due within `durationMs`, and the promises and renders that follow. */
export async function advanceTimers(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchOnDevice(device: FakeDevice): Promise<void> {
  render(<App services={device.services} />);
  await screen.findAllByRole('heading');
  await advanceTimers();
}

/** Without `data`, the device is a new installation. */
export async function launchApp(data?: AppData, state?: Partial<DeviceState>): Promise<FakeDevice> {
  const device = createFakeDevice(state);
  if (data) await seedStorage(device.services.storage, data);
  await launchOnDevice(device);
  return device;
}

export function quitApp(): void {
  screen.unmount();
}

/** Returns what the next launch would load. */
export async function readStoredData(device: FakeDevice): Promise<AppData> {
  const result = await loadTables(device.services.storage);
  if (result.status !== 'loaded') throw new Error(`Storage is ${result.status}, expected loaded`);
  return result.state.data;
}

/** Sets the device's clock and lets the app's once-a-second checks see it. */
export async function setClock(device: FakeDevice, localTime: string): Promise<void> {
  device.state.now = localTime;
  await advanceTimers(1000);
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
  await advanceTimers(0);
}
