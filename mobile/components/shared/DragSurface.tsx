import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface DragSurfaceProps {
  lifted: SharedValue<boolean>;
  children: ReactNode;
}

/** A phone's gestures need no help. */
export function DragSurface({ children }: DragSurfaceProps): ReactNode {
  return children;
}
