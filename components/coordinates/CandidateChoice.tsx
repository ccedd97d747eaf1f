import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import type {CoordinateError} from '../../domain/coordinates/coordinateError';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {EastWestChoice} from './EastWestChoice';
import {wrapBetweenAxes} from './wrapBetweenAxes';

interface CandidateChoiceProps {
  error: CoordinateError;
  onChoose: (point: LatLon) => void;
}

/** Offers the points that ambiguous text may mean, one tap each. */
export function CandidateChoice({
  error: {code, candidates},
  onChoose,
}: CandidateChoiceProps): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (!candidates) {
    return null;
  }
  if (code === 'ambiguous-hemisphere') {
    return (
      <EastWestChoice
        onChoose={isWest => onChoose(candidates[isWest ? 1 : 0])}
      />
    );
  }
  return (
    <View style={styles.list}>
      <AppText variant="label" color="secondaryText">
        {t('coordinates.chooseCandidate')}
      </AppText>
      {candidates.map((point, index) => (
        <Touchable
          key={index}
          onPress={() => onChoose(point)}
          style={[styles.candidate, {borderColor: colors.accent}]}>
          <AppText variant="mono" color="accent">
            {wrapBetweenAxes(formatDegreesMinutes(point))}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  candidate: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
