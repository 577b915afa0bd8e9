import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isModalOpen: boolean;
  children: ReactNode;
}

/** Hides `children` from screen readers while `isModalOpen`. Android has no prop for a modal view. */
export function ModalBackground({ isModalOpen, children }: ModalBackgroundProps): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isModalOpen}
      importantForAccessibility={isModalOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
