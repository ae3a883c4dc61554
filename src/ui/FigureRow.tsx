import { View } from 'react-native';
import { themedStyles, useLargeText } from './look';
import { Text } from './Text';
import { gap } from './tokens';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface Props {
  figures: Figure[];
  kind?: 'figure' | 'headline' | 'value';
  onSlate?: boolean;
}

/** Large figures side by side, each over its label. Large text puts them one below the other. */
export function FigureRow({ figures, kind = 'headline', onSlate }: Props) {
  const styles = useStyles();
  const across = !useLargeText();
  const ink = onSlate ? 'onSlate' : 'text';
  return (
    <View style={[styles.figures, across && styles.across]}>
      {figures.map(({ label, value, unit }, at) => (
        <View
          key={label}
          accessible
          style={across && [styles.share, at > 0 && styles.ruled, onSlate && styles.slateRule]}
        >
          <Text kind={kind} colour={ink}>
            {value}
            {unit !== undefined && <Text kind="smallBold" colour={ink}>{`\u00a0${unit}`}</Text>}
          </Text>
          <Text kind="caption" colour={onSlate ? 'onSlateCaption' : 'caption'}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  figures: { gap: gap.m },
  across: { flexDirection: 'row', gap: gap.s },
  share: { flexGrow: 1, flexShrink: 1 },
  ruled: { borderLeftWidth: 1, borderColor: colours.hairline, paddingLeft: gap.m },
  slateRule: { borderColor: colours.outline },
}));
