import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a document above the current one, so that Back returns to it. */
export function useOpenDocument(): (documentId: string) => void {
  const navigation = useNavigation();
  return (documentId) => navigation.dispatch(StackActions.push('DocumentDetail', { documentId }));
}
