import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ResultSummary} from '../../../domain/multiCache/resultSummary';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {CoordinateLines} from './CoordinateLines';
import {StatusBadge} from './StatusBadge';

interface ResultCardProps extends PropsWithChildren {
  label: string;
  summary: ResultSummary;
  /** Says what to do while `summary` has no lines. */
  hint: string;
}

export function ResultCard({
  label,
  summary,
  hint,
  children,
}: ResultCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.result}>
        <CardHeader label={label}>
          <StatusBadge summary={summary} />
        </CardHeader>
        {summary.lines.length > 0 ? (
          <CoordinateLines lines={summary.lines} />
        ) : (
          <AppText color="secondaryText" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a badge and two lines, so that the fields stay put while typing.
  result: {minHeight: 88},
  hint: {marginTop: 8},
});
