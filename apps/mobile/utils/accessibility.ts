import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out a change of an `aria-live` view on iOS, which has no live regions. */
export function announceLiveChange(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
