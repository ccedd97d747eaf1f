import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../assets/theme';
import {formatDistance} from '../../../domain/geodesy/format';
import type {ResultSummary} from '../../../domain/multiCache/resultSummary';
import {useSettings} from '../../../hooks/useSettings';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';
import {CoordinateLine} from '../formula/CoordinateLine';
import {StatusBadge} from '../formula/StatusBadge';

interface StageRowProps {
  number: number;
  name: string;
  summary: ResultSummary;
  /** From the stage before. */
  distanceM: number | null;
  /** Omitted for the final, which shows a flag instead of `number`. */
  onPress?: () => void;
}

export function StageRow({
  number,
  name,
  summary,
  distanceM,
  onPress,
}: StageRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {lengthUnit} = useSettings();
  const isSolved = summary.status === 'solved';
  const markerColor = isSolved ? 'onPrimary' : 'accent';
  const backgroundColor = isSolved ? colors.primary : colors.accentBackground;

  const row = (
    <View style={styles.row}>
      <View style={[styles.marker, {backgroundColor}]}>
        {onPress ? (
          <AppText variant="label" color={markerColor}>
            {number}
          </AppText>
        ) : (
          <Icon icon={Flag} color={markerColor} size={16} />
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{name}</AppText>
          {!isSolved && <StatusBadge summary={summary} />}
        </View>
        <CoordinateLine summary={summary} />
        {distanceM !== null && (
          <AppText variant="label" color="accent">
            {t('multiCache.stages.distance', {
              distance: formatDistance(distanceM, lengthUnit),
              number: number - 1,
            })}
          </AppText>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} color="secondaryText" />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
