import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CandidateSearch} from '../../../hooks/multiCache/useCandidateSearch';
import type {MultiCacheNavigation} from '../../../navigation/tools/multiCacheScreens';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Card} from '../../common/Card';
import {Divider} from '../../common/Divider';
import {CoordinateLines} from '../formula/CoordinateLines';
import {formatCandidateValues} from './formatCandidateValues';
import {ProgressBar} from './ProgressBar';

interface SearchStatusCardProps {
  search: CandidateSearch;
  pendingLines: readonly string[];
  countText: string | null;
}

export function SearchStatusCard({
  search: {run, combinationCount},
  pendingLines,
  countText,
}: SearchStatusCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  if (!run) {
    return (
      <Card>
        <CoordinateLines lines={pendingLines} />
        <Divider />
        <AppText color="secondaryText">
          {t('multiCache.search.incomplete')}
        </AppText>
      </Card>
    );
  }
  const {
    checkedRatio = 0,
    matchCount = 0,
    candidates = [],
  } = run.progress ?? {};
  const percent = Math.floor(checkedRatio * 100);
  const statusText =
    run.status === 'finished' && matchCount === 0
      ? t('multiCache.search.noMatch')
      : t(`multiCache.search.status.${run.status}`, {
          percent,
          total: combinationCount,
        });

  function showOnMap(): void {
    navigation.navigate('Map', {
      markers: candidates.map(candidate => ({
        point: candidate.point,
        label: formatCandidateValues(candidate),
        isDot: true,
      })),
    });
  }

  return (
    <Card>
      <CoordinateLines lines={pendingLines} />
      <ProgressBar label={statusText} percent={percent} />
      <View>
        <AppText variant="heading">
          {countText ?? t('multiCache.search.starting')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {statusText}
        </AppText>
      </View>
      <ButtonRow>
        {run.status === 'running' && (
          <Button label={t('common.cancel')} onPress={run.cancel} />
        )}
        {run.status === 'cancelled' && (
          <Button
            label={t('multiCache.search.restart')}
            onPress={run.restart}
          />
        )}
        <Button
          variant="primary"
          icon={MapIcon}
          label={
            matchCount > candidates.length
              ? t('multiCache.search.mapFirst', {limit: candidates.length})
              : t('common.map')
          }
          isDisabled={matchCount === 0}
          onPress={showOnMap}
        />
      </ButtonRow>
    </Card>
  );
}
