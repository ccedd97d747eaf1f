import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LatLon} from '../../../domain/coordinates/types';
import {formatDistance} from '../../../domain/geodesy/format';
import {calculateDistance} from '../../../domain/geodesy/sphere';
import type {Candidate} from '../../../domain/multiCache/search/searchCandidates';
import {useSettings} from '../../../hooks/useSettings';
import {AppText} from '../../common/AppText';
import {ListCard} from '../../common/ListCard';
import {SectionTitle} from '../../common/SectionTitle';
import {Touchable} from '../../common/Touchable';
import {joinAxes} from '../formula/joinAxes';
import {formatCandidateValues} from './formatCandidateValues';

interface CandidateListProps {
  candidates: readonly Candidate[];
  isTruncated: boolean;
  /** Each candidate shows its distance from here. */
  center: LatLon | undefined;
  onPick: (candidate: Candidate) => void;
}

export const CandidateList = memo(function CandidateRows({
  candidates,
  isTruncated,
  center,
  onPick,
}: CandidateListProps): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  return (
    <>
      <SectionTitle>
        {isTruncated
          ? t('multiCache.search.pickFromFirst', {limit: candidates.length})
          : t('multiCache.search.pick')}
      </SectionTitle>
      <ListCard>
        {candidates.map(candidate => {
          const valuesText = formatCandidateValues(candidate);
          return (
            <Touchable
              key={valuesText + candidate.text}
              onPress={() => onPick(candidate)}
              style={styles.row}>
              <AppText variant="mono">{joinAxes(candidate.lines)}</AppText>
              <View style={styles.details}>
                <AppText variant="monoSmall" color="accent">
                  {valuesText}
                </AppText>
                {center && (
                  <AppText variant="label" color="secondaryText">
                    {formatDistance(
                      calculateDistance(center, candidate.point),
                      lengthUnit,
                    )}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </>
  );
});

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: 10},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
