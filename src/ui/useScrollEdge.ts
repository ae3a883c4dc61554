import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { themedStyles } from './look';

/** Props that give a scroll view a line along its top while content passes beneath a header. */
export function useScrollEdge() {
  const styles = useStyles();
  const [scrolled, setScrolled] = useState(false);
  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    // A screen that another has just covered reports no size and no offset.
    if (nativeEvent.layoutMeasurement.height > 0) setScrolled(nativeEvent.contentOffset.y > 0);
  }, []);
  return { onScroll, scrollEventThrottle: 16, style: scrolled ? styles.edge : styles.noEdge };
}

const useStyles = themedStyles((colours) => ({
  edge: { borderTopWidth: 1, borderColor: colours.hairline },
  noEdge: { marginTop: 1 },
}));
