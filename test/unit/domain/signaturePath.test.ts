import { extendStroke, isSignatureDrawn, startStroke } from '@/domain/signaturePath';
import { MAX_SIGNATURE_PATH_LENGTH } from '@/models/signature';

const PAD_WIDTH = 300;
const POINT = { x: 10, y: 20 };

it('scales a touch to the view box', () => {
  expect(startStroke('', POINT, PAD_WIDTH)).toBe('M20 40L20 40');
});

it('clamps a touch outside the pad', () => {
  expect(startStroke('', { x: -5, y: 999 }, PAD_WIDTH)).toBe('M0 240L0 240');
});

it('curves to the midpoint between two touches', () => {
  expect(extendStroke('M20 40', POINT, { x: 20, y: 40 }, PAD_WIDTH)).toBe('M20 40Q20 40 30 60');
});

it('stops growing at the length limit', () => {
  const path = 'M1 1'.repeat(MAX_SIGNATURE_PATH_LENGTH / 4);
  expect(startStroke(path, POINT, PAD_WIDTH)).toBe(path);
});

it.each([
  [3, false],
  [4, true],
])('counts %i curve segments as drawn: %s', (segmentCount, expected) => {
  expect(isSignatureDrawn(`M1 1${'Q1 1 2 2'.repeat(segmentCount)}`)).toBe(expected);
});
