import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BrandMark } from './BrandMark';
import { Icon, type Glyph } from './Icon';
import { Isolines } from './Isolines';
import { themedStyles } from './look';
import { Text } from './Text';
import { gap } from './tokens';

interface Props {
  /** Without one, the disc shows Firnspur's mark. */
  icon?: Glyph;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show. Put it in something that scrolls. */
export function EmptyPanel({ icon, title, detail, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <View style={styles.panel}>
        <Isolines at="centre" />
        <View style={styles.disc}>
          {icon ? <Icon name={icon} size={52} colour="primary" /> : <BrandMark size={76} />}
        </View>
        <Text kind="headline" role="heading" centred>
          {title}
        </Text>
        {detail !== undefined && (
          <Text colour="caption" centred>
            {detail}
          </Text>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const DISC = 112;

const useStyles = themedStyles((colours) => ({
  middle: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
  panel: { width: '100%', maxWidth: 400, gap: gap.m, paddingTop: 72, paddingBottom: gap.xxl },
  disc: {
    width: DISC,
    height: DISC,
    alignSelf: 'center',
    marginBottom: gap.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  actions: { gap: gap.s, marginTop: gap.m },
}));
