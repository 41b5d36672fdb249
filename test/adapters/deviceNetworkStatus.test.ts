import { setImmediate as flushPromises } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { deviceNetworkStatus } from '@/services/device/deviceNetworkStatus';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribe(initialState: Promise<NetworkState>) {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = deviceNetworkStatus.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { listener, remove, unsubscribe, emitState };
}

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reports the initial state %j as %s', async (state, expectedIsOnline) => {
  const { listener } = subscribe(Promise.resolve(state));
  await flushPromises();
  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: true }));
  emitState({ isConnected: false });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports changes when the initial state is unavailable', async () => {
  const { listener, emitState } = subscribe(Promise.reject(new Error('unavailable')));
  await flushPromises();
  emitState({ isConnected: false });
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing after unsubscribing', async () => {
  const { listener, remove, unsubscribe } = subscribe(Promise.resolve({ isConnected: true }));
  unsubscribe();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
