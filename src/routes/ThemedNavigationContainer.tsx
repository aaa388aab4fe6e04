import { NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, use } from 'react';

import { libraryThemes } from '../theme/libraryThemes';
import { ThemeContext } from '../theme/ThemeContext';

export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const theme = libraryThemes[use(ThemeContext)].navigation;
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
