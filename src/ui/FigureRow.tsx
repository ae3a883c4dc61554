import { View } from 'react-native';
import { themedStyles, useLargeText } from './look';
import { Text } from './Text';
import { gap, type ColourRole, type TextKind } from './tokens';

export interface Figure {
  label: string;
  value: string;
}

interface Props {
  figures: Figure[];
  kind?: 'figure' | 'headline' | 'value';
  onSlate?: boolean;
}

/** What follows a no-break space is the unit, and is set smaller. */
function Amount({ value, kind, ink }: { value: string; kind: TextKind; ink: ColourRole }) {
  const [number, unit] = value.split('\u00a0');
  return (
    <Text kind={kind} colour={ink}>
      {number}
      {unit !== undefined && <Text kind="smallBold" colour={ink}>{`\u00a0${unit}`}</Text>}
    </Text>
  );
}

/** Large figures side by side, each over its label. Large text puts them one below the other. */
export function FigureRow({ figures, kind = 'headline', onSlate }: Props) {
  const styles = useStyles();
  const across = !useLargeText();
  return (
    <View style={[styles.figures, across && styles.across]}>
      {figures.map(({ label, value }, at) => (
        <View
          key={label}
          accessible
          style={across && [styles.share, at > 0 && styles.ruled, onSlate && styles.slateRule]}
        >
          <Amount value={value} kind={kind} ink={onSlate ? 'onSlate' : 'text'} />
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
  across: { flexDirection: 'row', gap: gap.xs },
  share: { flexGrow: 1, flexShrink: 1 },
  ruled: { borderLeftWidth: 1, borderColor: colours.hairline, paddingLeft: gap.m },
  slateRule: { borderColor: colours.outline },
}));
