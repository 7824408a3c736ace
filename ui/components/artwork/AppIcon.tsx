import { G, Path, Rect } from 'react-native-svg';

import { Canvas, Gradient } from './canvas';

export function AppIcon({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <Gradient colors={['#FF7A4D', '#FF0044', '#C4005C']} isDiagonal>
        {(fill) => <Rect width={96} height={96} rx={22} fill={fill} />}
      </Gradient>
      <Path
        d="M26.5 39C31 18 56 17 64 40M55 37l9.5 5.5 4.5-10"
        fill="none"
        stroke="#FFF"
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill="#FFF">
        <Rect x={17} y={47} width={17} height={29} rx={4.5} />
        <Rect x={47} y={50.5} width={30} height={19.5} rx={3.5} />
        <Rect x={42.5} y={72} width={39} height={4} rx={2} />
      </G>
    </Canvas>
  );
}
