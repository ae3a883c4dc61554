import { View, type ViewProps } from 'react-native';
import { themedStyles } from './look';
import { corner, gap } from './tokens';

interface Props extends ViewProps {
  /** The dark card of a summary. Its text takes the `onSlate` colours. */
  slate?: boolean;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ slate, flush, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, flush ? styles.flush : styles.padded, slate && styles.slate, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    borderRadius: corner.l,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  padded: { padding: gap.l, gap: gap.m },
  flush: { overflow: 'hidden' },
  slate: { backgroundColor: colours.slate, borderColor: colours.slate },
}));
