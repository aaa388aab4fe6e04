import { useNavigation } from '@react-navigation/native';

/** A new `openedAt` resets the list's filters, so that every unread event is shown. */
export type ActivityParams = { openedAt: number } | undefined;

/** Returns a function that opens the unfiltered event list. */
export function useOpenEvents(): () => void {
  const navigation = useNavigation();
  return () => {
    const params = { screen: 'Activity', params: { openedAt: Date.now() } } as const;
    navigation.navigate('Main', { screen: 'Events', params }, { pop: true });
  };
}
