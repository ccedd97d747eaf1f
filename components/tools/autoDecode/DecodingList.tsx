import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {hasClearBestMatch} from '../../../domain/autoDecode/rankDecodings';
import type {DecodingReport} from '../../../hooks/useDecodings';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {Badge} from '../../common/Badge';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {EmptyState} from '../../common/EmptyState';
import {ResultCard} from '../ResultCard';
import {FoundCoordinate} from '../text/FoundCoordinate';
import {createToolLink} from './createToolLink';
import type {ToolLink} from './createToolLink';
import {describeStep} from './describeStep';

interface DecodingListProps {
  /** Null while the ranking is pending. */
  report: DecodingReport | null;
  onOpenTool: (link: ToolLink) => void;
}

export function DecodingList({
  report,
  onOpenTool,
}: DecodingListProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();

  if (report === null) {
    return (
      <Card style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="secondaryText">{t('tools.autoDecode.pending')}</AppText>
      </Card>
    );
  }
  if (report.decodings.length === 0 && !report.isPlaintext) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('tools.autoDecode.noResultTitle')}
        message={t('tools.autoDecode.noResultMessage')}>
        <Button
          label={t('tools.autoDecode.tryVigenere')}
          onPress={() =>
            onOpenTool({
              toolId: 'Vigenere',
              values: {text: report.text, direction: 'decode'},
            })
          }
        />
      </EmptyState>
    );
  }
  return (
    <>
      {report.isPlaintext && (
        <Banner
          tone="accent"
          icon={CircleCheck}
          message={t('tools.autoDecode.isPlaintext')}
        />
      )}
      {report.decodings.map(({decoderIds, steps, text, coordinate}, rank) => {
        const link =
          steps.length === 1 ? createToolLink(steps[0], report.text) : null;
        return (
          <ResultCard
            key={decoderIds.join()}
            label={steps.map(step => describeStep(step, t)).join(' › ')}
            text={text}
            badge={
              rank === 0 &&
              hasClearBestMatch(report.decodings) && (
                <Badge tone="success" label={t('tools.autoDecode.bestMatch')} />
              )
            }
            action={
              link && (
                <Button
                  icon={Wrench}
                  label={t('tools.autoDecode.openTool')}
                  onPress={() => onOpenTool(link)}
                />
              )
            }>
            {coordinate && <FoundCoordinate point={coordinate} />}
          </ResultCard>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center'},
});
