import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LookProvider } from './LookProvider';

test('sheets, toasts and the camera get no time to move where the system reduces motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { result } = renderHook(() => useTheme().animation.scale, {
    wrapper: ({ children }) => (
      <LookProvider dark={false} textScale={1}>
        {children}
      </LookProvider>
    ),
  });
  expect(result.current).toBe(1);
  await waitFor(() => expect(result.current).toBe(0));
});
