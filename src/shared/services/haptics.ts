export type HapticKind = 'selection' | 'impact' | 'success';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
