import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDistance} from '../../../domain/geodesy/format';
import {
  MAX_COMBINATION_COUNT,
  MAX_UNKNOWN_VALUE,
} from '../../../domain/multiCache/search/searchSpace';
import type {
  VariableMap,
  VariableName,
} from '../../../domain/multiCache/variables';
import {DEFAULT_RANGE} from '../../../hooks/multiCache/useCandidateSearch';
import type {CandidateSearch} from '../../../hooks/multiCache/useCandidateSearch';
import {useSettings} from '../../../hooks/useSettings';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {ErrorText} from '../../common/ErrorText';
import {TextField} from '../../common/TextField';

interface UnknownsCardProps {
  names: readonly VariableName[];
  questions: VariableMap<string> | undefined;
  search: CandidateSearch;
}

const RANGE_ENDS = ['min', 'max'] as const;

/** The range of each unknown, and how far it can move the result. */
export function UnknownsCard({
  names,
  questions,
  search: {getRangeText, setRangeText, rangeError, displacements},
}: UnknownsCardProps): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();

  function formatDisplacement(name: VariableName): string {
    const distanceM = displacements?.distancesM[name];
    return distanceM === undefined
      ? name
      : t('multiCache.search.displacement', {
          name,
          distance: formatDistance(distanceM, lengthUnit).replace(
            ' ',
            '\u00a0',
          ),
        });
  }

  return (
    <Card>
      <CardHeader label={t('multiCache.search.unknowns')} />
      {names.map(name => (
        <View key={name} style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{formatDisplacement(name)}</AppText>
            {questions?.[name] ? (
              <AppText
                variant="secondary"
                color="secondaryText"
                numberOfLines={2}>
                {questions[name]}
              </AppText>
            ) : null}
          </View>
          {RANGE_ENDS.map(end => (
            <View key={end} style={styles.rangeEnd}>
              <TextField
                kind="integer"
                selectTextOnFocus
                label={t(`multiCache.search.${end}`)}
                aria-label={t(`multiCache.search.${end}Of`, {name})}
                placeholder={DEFAULT_RANGE[end]}
                value={getRangeText(name, end)}
                onChangeText={text => setRangeText(name, end, text)}
                style={styles.input}
              />
            </View>
          ))}
        </View>
      ))}
      {rangeError?.code === 'invalid-range' && (
        <ErrorText
          message={t('multiCache.search.invalidRange', {
            name: rangeError.name,
            limit: MAX_UNKNOWN_VALUE,
          })}
        />
      )}
      {rangeError?.code === 'too-many-combinations' && (
        <ErrorText
          message={t('multiCache.search.tooManyCombinations', {
            limit: MAX_COMBINATION_COUNT,
          })}
        />
      )}
      {displacements?.hasSeveralReadings && (
        <Banner message={t('multiCache.search.severalReadings')} />
      )}
      {displacements?.hasInvalidCombinations && (
        <AppText variant="secondary" color="secondaryText">
          {t('multiCache.search.invalidCombinations')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {flex: 5, paddingTop: 8},
  rangeEnd: {flex: 2},
  input: {paddingHorizontal: 2, textAlign: 'center'},
});
