import { column } from '@ui/column';
import { IconAction } from '@ui/IconAction';
import { Isolines } from '@ui/Isolines';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { gap, touch } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../common/useGoBack';
import { FavouriteStar } from '../favourites/FavouriteStar';
import { SeenDepthContext } from './seenDepth';

const BAR_HEIGHT = touch.least + 2 * gap.s;
const DEPTH_STEP = 200;

interface Props {
  tourId: string;
  name: string;
  picture: ReactNode;
  children: ReactNode;
}

function Bar(props: Pick<Props, 'tourId' | 'name'> & { solid: boolean; floating: boolean }) {
  const { tourId, name, solid, floating } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={[styles.bar, solid && styles.solid]}>
      <View style={[column, styles.controls]}>
        <IconAction icon="arrow-left" label={t('back')} floating={floating} onPress={goBack} />
        <Text aria-hidden kind="name" numberOfLines={1} style={styles.fill}>
          {solid && name}
        </Text>
        <FavouriteStar tourId={tourId} name={name} floating={floating} />
      </View>
    </View>
  );
}

/** The scrolling page. Its buttons float over the picture and join a bar once text reaches them. */
export function TourPage({ tourId, name, picture, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [pictureSize, onPictureLayout] = useSize();
  const [solid, setSolid] = useState(false);
  const [depth, setDepth] = useState(0);
  const barFrom = picture && pictureSize ? pictureSize.height - BAR_HEIGHT : gap.xs;
  const reach = (y: number) =>
    setDepth((last) => Math.max(last, Math.ceil(y / DEPTH_STEP) * DEPTH_STEP));

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {!picture && !solid && <Isolines at="header" />}
      <View style={styles.fill}>
        <Bar tourId={tourId} name={name} solid={solid} floating={Boolean(picture) && !solid} />
        <ScrollView
          tabIndex={0}
          contentContainerStyle={column}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent }) => reach(nativeEvent.layout.height)}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // A page that another has just covered reports no size and no offset.
            if (layoutMeasurement.height === 0) return;
            setSolid(contentOffset.y > barFrom);
            reach(contentOffset.y + layoutMeasurement.height);
          }}
        >
          <View onLayout={onPictureLayout} style={styles.top}>
            {picture}
          </View>
          <View style={[styles.content, { paddingBottom: gap.xxl + bottom }]}>
            <SeenDepthContext value={depth}>{children}</SeenDepthContext>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { borderBottomWidth: 1, borderColor: colours.hairline, backgroundColor: colours.ground },
  controls: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, padding: gap.s },
  top: { minHeight: BAR_HEIGHT - gap.m },
  content: { gap: gap.l, padding: gap.l },
}));
