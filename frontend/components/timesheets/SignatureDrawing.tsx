import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_VIEW_BOX } from '@/models/signature';
import { usePalette } from '@/theme/useTheme';

const { width, height } = SIGNATURE_VIEW_BOX;
export const SIGNATURE_ASPECT_RATIO = width / height;

/** Fills its parent. */
export function SignatureDrawing({ path }: { path: string }) {
  const { onSurface } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {path !== '' && (
        <Path
          d={path}
          fill="none"
          stroke={onSurface}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
