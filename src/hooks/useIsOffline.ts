import { useAppSelector } from '../redux/hooks';

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection.isOffline);
}
