import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useErrorAnnouncement } from './useErrorAnnouncement';

it.each([
  ['ios', 'Wrong password', 1],
  ['ios', undefined, 0],
  ['android', 'Wrong password', 0],
] as const)('on %s announces %p %i times', (platform, message, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  renderHook(() => useErrorAnnouncement(message));

  expect(announceMessage).toHaveBeenCalledTimes(expectedCount);
});
