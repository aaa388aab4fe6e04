import { createContext, type ReactElement, use } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** True while the lock screen is shown, which a native modal would otherwise cover. */
export const AppCoveredContext = createContext(false);

/** An edge-to-edge native modal, visible while mounted. */
export function AppModal(props: ModalProps): ReactElement {
  const isAppCovered = use(AppCoveredContext);
  return (
    <Modal
      visible={!isAppCovered}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
