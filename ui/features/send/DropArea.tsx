import type { PickedSource } from '@sidehop/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../../platform/context';
import type { ContainerProps } from '../../platform/types';
import { useIsInert } from '../../primitives/InertView';
import { applyOpacity, CARD_RADIUS, useColors } from '../../theme';

interface DropAreaProps extends ContainerProps {
  onDrop: (sources: PickedSource[]) => void;
}

/** Accepts dragged files where the platform supports drops, and highlights while they hover. */
export function DropArea({ onDrop, style, children }: DropAreaProps) {
  const { accent } = useColors();
  const { DropTarget } = usePlatformServices();
  const [isHovering, setIsHovering] = useState(false);
  // On macOS, a drag also reaches a view that a sheet covers.
  const isInert = useIsInert();
  const acceptDrop = (sources: PickedSource[]) => {
    if (!isInert) onDrop(sources);
  };

  if (!DropTarget) return <View style={style}>{children}</View>;
  return (
    <DropTarget onDrop={acceptDrop} onHoverChange={setIsHovering} style={style}>
      {children}
      {isHovering && !isInert && (
        <View
          style={[
            styles.highlight,
            { borderColor: accent, backgroundColor: applyOpacity(accent, 0.08) },
          ]}
        />
      )}
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  highlight: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
