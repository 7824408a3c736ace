import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';

/** A decorative square drawing, in coordinates from 0 to 96. */
export function Canvas({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {children}
      </Svg>
    </View>
  );
}

/** An id for `url(#id)`. A browser resolves ids across all drawings, hidden ones included. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}

interface GradientProps {
  /** Evenly spaced, from the top or the top left corner. */
  colors: readonly string[];
  isDiagonal?: boolean;
  children: (fill: string) => ReactNode;
}

export function Gradient({ colors, isDiagonal, children }: GradientProps) {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2={isDiagonal ? '1' : '0'} y2="1">
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      {children(`url(#${id})`)}
    </>
  );
}
