import { Icon, type Glyph } from '@ui/Icon';
import { LookContext, themedStyles, useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { use } from 'react';
import { View } from 'react-native';

/** Any larger, and two banners would hide the map that they are about. */
const LARGEST_TEXT_SCALE = 1.25;

interface Props {
  icon: Glyph;
  text: string;
  /** Small print, where little of the map is left. */
  compact: boolean;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, text, compact, action }: Props) {
  const styles = useStyles();
  const { dark, textScale } = use(LookContext);
  const largeText = useLargeText();
  const kind = compact ? 'tag' : 'smallBold';
  const content = (
    <LookContext value={{ dark, textScale: Math.min(textScale, LARGEST_TEXT_SCALE) }}>
      {!compact && !largeText && <Icon name={icon} size={18} />}
      <View style={styles.words}>
        <Text kind={kind}>{text}</Text>
        {action && (
          <Text kind={kind} colour="accent" style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </LookContext>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={[styles.banner, styles.target]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.banner}>{content}</View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    paddingHorizontal: 10,
    paddingVertical: gap.xs,
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  target: { minHeight: touch.least },
  words: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
