import type { StillToGo } from '@core/follow/stillToGo';
import type { Way } from '@core/follow/ways';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { FigureRow, type Figure } from '@ui/FigureRow';
import { useSize } from '@ui/useSize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Below this, three figures of the largest size do not fit side by side. */
const ROOMY_WIDTH = 340;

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
        kind={size && size.width < ROOMY_WIDTH ? 'headline' : 'figure'}
        figures={[
          figure(t(`height.${leg}`), toGo?.heightM, (metres) => format.metres(toStep(metres, 10))),
          figure(t('distance'), toGo?.distanceM, format.distance),
          figure(t('time'), toGo?.hours, (hours) => format.hours(toStep(hours, 5 / 60))),
        ]}
      />
    </View>
  );
}
