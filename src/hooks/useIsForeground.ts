import { useAppSelector } from '../redux/hooks';

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}
