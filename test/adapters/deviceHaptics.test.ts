import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from '@/services/device/deviceHaptics';

jest.mock('expo-haptics');

describe.each([
  ['playImpact', jest.mocked(impactAsync), 'medium'],
  ['playSuccess', jest.mocked(notificationAsync), 'success'],
] as const)('%s', (methodName, playFeedback, expectedStyle) => {
  it(`plays the ${expectedStyle} feedback`, () => {
    playFeedback.mockResolvedValueOnce();
    deviceHaptics[methodName]();
    expect(playFeedback).toHaveBeenLastCalledWith(expectedStyle);
  });

  it('handles a rejection', async () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    playFeedback.mockReturnValueOnce(rejection);
    deviceHaptics[methodName]();
    await expect(catchSpy.mock.results[0]!.value).resolves.toBeUndefined();
  });
});
