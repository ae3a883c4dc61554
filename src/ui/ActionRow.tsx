import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon, type Glyph } from './Icon';
import { useLargeText } from './look';
import { Text } from './Text';
import { gap, touch, type ColourRole } from './tokens';
import { Touchable } from './Touchable';

interface RowWords {
  title: string;
  description?: string;
  icon?: Glyph;
  iconColour?: ColourRole;
}

function RowContent(props: RowWords & { children?: ReactNode }) {
  const { title, description, icon, iconColour = 'caption', children } = props;
  const largeText = useLargeText();
  return (
    <>
      {icon && !largeText && <Icon name={icon} colour={iconColour} />}
      <View style={styles.words}>
        <Text kind="name">{title}</Text>
        {description !== undefined && (
          <Text kind="small" colour="caption">
            {description}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

/** A row of a section. With `onPress` it leads on: to a screen or, if `external`, out of the app. */
export function ActionRow(props: RowWords & { onPress?(): void; external?: boolean }) {
  const { onPress, external, ...words } = props;
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...words} />
      </View>
    );
  }
  return (
    <Touchable role={external ? 'link' : 'button'} onPress={() => onPress()} style={styles.row}>
      <RowContent {...words}>
        <Icon name={external ? 'open-in-new' : 'chevron-right'} colour="caption" />
      </RowContent>
    </Touchable>
  );
}

export function ToggleRow(props: RowWords & { on: boolean; onChange(on: boolean): void }) {
  const { on, onChange, ...words } = props;
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <RowContent {...words}>
        <Switch aria-label={words.title} value={on} onValueChange={onChange} />
      </RowContent>
    </Touchable>
  );
}

export function ChoiceRow(props: RowWords & { on: boolean; onPress(): void; disabled?: boolean }) {
  const { on, onPress, disabled, ...words } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...words}>
        <Icon name={on ? 'radiobox-marked' : 'radiobox-blank'} colour={on ? 'accent' : 'caption'} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    minHeight: touch.gloved,
    paddingHorizontal: gap.l,
    paddingVertical: gap.m,
  },
  words: { flex: 1 },
});
