import Svg, { Path } from 'react-native-svg';
import { craneFacets } from '../theme/crane';

export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128">
      {craneFacets.map(([fill, outline]) => (
        <Path key={outline} fill={fill} d={outline} />
      ))}
    </Svg>
  );
}
