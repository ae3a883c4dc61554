import type { ViewStyle } from 'react-native';

/**
 * Styles for Paper's modal. On iOS its surface is two views, and `maxWidth` or a `maxHeight` below
 * 100% would shrink only the inner one. So the surface has a width and shrinks within a row.
 */
export const modalFrame: ViewStyle = { flexDirection: 'row', justifyContent: 'center' };

export const modalSurface: ViewStyle = { flexShrink: 1, maxHeight: '100%' };
