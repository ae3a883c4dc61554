import type { ViewStyle } from 'react-native';
import { COLUMN_WIDTH } from './tokens';

/** Full width on a phone, a centred column on a tablet. */
export const column: ViewStyle = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' };
