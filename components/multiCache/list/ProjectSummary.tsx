import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MultiCacheProject} from '../../../domain/multiCache/project';
import {solveProject} from '../../../domain/multiCache/solveProject';
import {AppText} from '../../common/AppText';
import {Badge} from '../../common/Badge';
import {CoordinateLine} from '../formula/CoordinateLine';
import {StatusBadge} from '../formula/StatusBadge';

/** A project's name, progress and final. */
export function ProjectSummary({
  project,
}: {
  project: MultiCacheProject;
}): ReactElement {
  const {t} = useTranslation();
  const {final, foundCount, usedVariables} = useMemo(
    () => solveProject(project),
    [project],
  );
  const {summary} = final;
  const total = usedVariables.length;
  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong">{project.name}</AppText>
        {foundCount < total ? (
          <Badge
            tone="warning"
            label={t('multiCache.list.progress', {foundCount, total})}
          />
        ) : (
          <StatusBadge summary={summary} />
        )}
      </View>
      <CoordinateLine summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
});
