import type { StillToGo } from '@core/follow/stillToGo';
import type { Way } from '@core/follow/ways';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { FigureRow, type Figure } from '@ui/FigureRow';
import { useTextStyle } from '@ui/look';
import { useSize } from '@ui/useSize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The width of three figures side by side, in their own type size. */
const ROW_EM = 10.7;

function useKindToFit(width = Infinity) {
  const [figure, headline] = [useTextStyle('figure'), useTextStyle('headline')];
  if (width >= figure.fontSize! * ROW_EM) return 'figure';
  return width >= headline.fontSize! * ROW_EM ? 'headline' : 'value';
}

const toStep = (value: number, step: number) => Math.round(value / step) * step;

/** Without guidance, each figure is a dash. They are rounded to what they can honestly claim. */
export function ToGoFigures({ leg, toGo }: { leg: Way; toGo: StillToGo | null }) {
  const { t } = useTranslation('follow');
  const format = useFormat();
  const [size, onLayout] = useSize();

  const figure = (
    label: string,
    amount: number | null | undefined,
    spell: (amount: number) => string,
  ): Figure => ({ label, value: typeof amount === 'number' ? spell(amount) : DASH });

  return (
    <View onLayout={onLayout}>
      <FigureRow
        kind={useKindToFit(size?.width)}
        figures={[
          figure(t(`height.${leg}`), toGo?.heightM, (metres) => format.metres(toStep(metres, 10))),
          figure(t('distance'), toGo?.distanceM, format.distance),
          figure(t('time'), toGo?.hours, (hours) => format.hours(toStep(hours, 5 / 60))),
        ]}
      />
    </View>
  );
}
