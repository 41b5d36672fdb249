import { useRef } from 'react';
import { Portal } from 'react-native-paper';

import type { StopRequest } from '@/hooks/useTimer';

import { StopForm, type DescriptionDraft } from './StopForm';

/** Stays mounted while closed, so that a typed description survives swiping the sheet away. */
export function StopSheet({ request, onClose }: { request?: StopRequest; onClose: () => void }) {
  const draftRef = useRef<DescriptionDraft>(undefined);
  if (!request) return null;
  return (
    <Portal>
      <StopForm request={request} draftRef={draftRef} onClose={onClose} />
    </Portal>
  );
}
