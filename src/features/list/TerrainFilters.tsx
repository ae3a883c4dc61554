import { DIFFICULTIES } from '@core/content/tour';
import { ASPECTS } from '@core/geo/aspect';
import { NO_FILTER, terrainFilterCount, type TourFilter } from '@core/list/tourFilter';
import { useFormat } from '@i18n/useFormat';
import { CountChip } from '@ui/CountChip';
import { useLargeText } from '@ui/look';
import { PillButton } from '@ui/PillButton';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AscentSlider } from './AscentSlider';

interface GroupProps<Value> {
  title: string;
  columns: 1 | 2 | 4;
  options: { value: Value; label: string; spoken?: string }[];
  chosen: readonly Value[];
  onChange(chosen: Value[]): void;
}

function ChipGroup<Value extends string>(props: GroupProps<Value>) {
  const { title, columns, options, chosen, onChange } = props;
  return (
    <View role="group" aria-label={title}>
      <Text kind="label">{title}</Text>
      <View style={styles.wrapping}>
        {options.map(({ value, ...words }) => {
          const on = chosen.includes(value);
          const next = on ? chosen.filter((other) => other !== value) : [...chosen, value];
          return (
            <View key={value} style={[styles.cell, { flexBasis: `${80 / columns}%` }]}>
              <CountChip {...words} on={on} onPress={() => onChange(next)} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface Props {
  filter: TourFilter;
  matches: number;
  onChange(changes: Partial<TourFilter>): void;
  onClose(): void;
}

function Footer({ filter, matches, onChange, onClose }: Props) {
  const { t } = useTranslation('list');
  const shown = useFormat().number(matches);
  const { difficulties, aspects, ascent } = NO_FILTER;
  return (
    <View style={styles.footer}>
      <TextAction
        centred
        label={t('reset')}
        disabled={terrainFilterCount(filter) === 0}
        onPress={() => onChange({ difficulties, aspects, ascent })}
      />
      <PillButton
        label={t('filter.show', { count: matches, shown })}
        onPress={onClose}
        style={styles.main}
      />
    </View>
  );
}

export function TerrainFilters(props: Props) {
  const { filter, onChange, onClose } = props;
  const { t } = useTranslation(['list', 'common']);
  const largeText = useLargeText();
  return (
    <Sheet
      open
      title={t('filter.title')}
      closeLabel={t('common:close')}
      onClose={onClose}
      footer={<Footer {...props} />}
    >
      <ChipGroup
        title={t('filter.difficulty')}
        columns={largeText ? 1 : 2}
        options={DIFFICULTIES.map((value) => ({ value, label: t(`common:difficulty.${value}`) }))}
        chosen={filter.difficulties}
        onChange={(difficulties) => onChange({ difficulties })}
      />
      <AscentSlider range={filter.ascent} onChange={(ascent) => onChange({ ascent })} />
      <ChipGroup
        title={t('filter.aspect')}
        columns={largeText ? 2 : 4}
        options={ASPECTS.map((value) => ({
          value,
          label: t(`common:aspectShort.${value}`),
          spoken: t(`common:aspect.${value}`),
        }))}
        chosen={filter.aspects}
        onChange={(aspects) => onChange({ aspects })}
      />
      <Text kind="caption">{t('filter.aspectNote')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.s },
  cell: { flexGrow: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: gap.l },
  main: { flexGrow: 1 },
});
