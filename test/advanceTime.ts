import {act} from '@testing-library/react-native';

export async function advanceTime(durationMs = 1_000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
