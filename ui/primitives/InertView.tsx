import { createContext, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const InertContext = createContext(false);

/** True while a sheet or another screen covers the calling component. */
export function useIsInert(): boolean {
  return useContext(InertContext);
}

/** While `isInert`, hides its children from touch, the keyboard and screen readers. */
export function InertView({ isInert, style, children }: ViewProps & { isInert: boolean }) {
  const isParentInert = useIsInert();
  // Only a browser has this attribute. On native hosts, controls read `useIsInert`.
  const hostProps = { inert: isInert };
  return (
    <View
      aria-hidden={isInert}
      collapsable={false}
      style={[style, isInert && styles.inert]}
      {...hostProps}
    >
      <InertContext value={isInert || isParentInert}>{children}</InertContext>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
