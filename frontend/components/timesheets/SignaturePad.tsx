import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { extendStroke, startStroke, type Point } from '@/domain/signaturePath';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { FieldMessage, type FieldProps } from '../forms/OutlinedField';
import { SIGNATURE_ASPECT_RATIO, SignatureDrawing } from './SignatureDrawing';

/** Reports the path once per stroke, so that the form does not re-render while drawing. */
export function SignaturePad({ label, value, onChange, error, hint }: FieldProps<string>) {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(1);
  const [pathInProgress, setPathInProgress] = useState<string>();
  // Several touch events can arrive between two renders.
  const strokeRef = useRef<{ path: string; point: Point }>(undefined);

  function addPoint({ x, y }: Point) {
    const stroke = strokeRef.current;
    const point = { x, y };
    const path = stroke
      ? extendStroke(stroke.path, stroke.point, point, padWidth)
      : startStroke(value, point, padWidth);
    strokeRef.current = { path, point };
    setPathInProgress(path);
  }

  function finishStroke() {
    if (strokeRef.current) onChange(strokeRef.current.path);
    strokeRef.current = undefined;
    setPathInProgress(undefined);
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <View>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          style={[styles.pad, error !== undefined && styles.invalidPad]}
        >
          <View style={styles.baseline} />
          <SignatureDrawing path={pathInProgress ?? value} />
        </View>
      </GestureDetector>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pad: {
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  invalidPad: { borderColor: palette.error },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '22%',
    height: 1,
    backgroundColor: palette.outlineVariant,
  },
}));
