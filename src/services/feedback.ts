import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function showSuccessToast(message: string): void {
  void notificationAsync(NotificationFeedbackType.Success);
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  showToast('error', message);
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
