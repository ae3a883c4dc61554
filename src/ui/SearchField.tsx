import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { themedStyles, useColours, useTextStyle } from './look';
import { corner, gap, touch } from './tokens';

interface Props {
  label: string;
  clearLabel: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, clearLabel, value, onChange }: Props) {
  const styles = useStyles();
  // A line height pushes an input's text off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle('body');
  return (
    <View style={styles.field}>
      <Icon name="magnify" colour="caption" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColours().caption}
        value={value}
        onChangeText={onChange}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {value !== '' && (
        <IconAction icon="close" colour="caption" label={clearLabel} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.m,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.least,
    paddingHorizontal: gap.s,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
