import { View } from 'react-native';
import { themedStyles, useLargeText } from './look';
import { Text } from './Text';
import { gap, type ColourRole, type TextKind } from './tokens';

const RULE_GAP = 10;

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

/** Large figures side by side, each over its label. Large text stacks them, labels first. */
export function FigureRow({ figures, kind = 'headline', onSlate }: Props) {
  const styles = useStyles();
  const across = !useLargeText();
  return (
    <View style={styles.frame}>
      <View style={[styles.figures, across && styles.across]}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={across ? [styles.ruled, onSlate && styles.slateRule] : styles.stacked}
          >
            <Amount value={value} kind={kind} ink={onSlate ? 'onSlate' : 'text'} />
            <Text kind="caption" colour={onSlate ? 'onSlateCaption' : 'caption'}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { overflow: 'hidden' },
  figures: { rowGap: gap.m },
  // Each figure has a rule on its left. That of the first in a line lies outside the frame.
  across: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginLeft: -RULE_GAP - 1 },
  ruled: { flexGrow: 1, borderLeftWidth: 1, borderColor: colours.hairline, paddingLeft: RULE_GAP },
  stacked: { flexDirection: 'column-reverse' },
  slateRule: { borderColor: colours.outline },
}));
