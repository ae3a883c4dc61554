import { themedStyles } from '@ui/look';
import { corner, gap } from '@ui/tokens';
import { View, type ViewProps } from 'react-native';

/** The opaque ground of small print that lies on the map. */
export function Plate({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().plate, style]} {...rest} />;
}

const useStyles = themedStyles((colours) => ({
  plate: {
    paddingHorizontal: gap.s,
    paddingVertical: 3,
    borderRadius: corner.s,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
}));
