import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DIRECTIONS} from '../../../domain/ciphers/direction';
import type {Direction} from '../../../domain/ciphers/direction';
import {SegmentedControl} from '../../common/SegmentedControl';
import {TextToolScreen} from './TextToolScreen';
import type {TextToolScreenProps} from './TextToolScreen';

interface CipherDraft {
  text: string;
  direction: Direction;
}

interface CipherToolScreenProps<Draft> extends Omit<
  TextToolScreenProps<Draft>,
  'onChangeText'
> {
  onChangeDraft: (changes: Partial<CipherDraft>) => void;
}

/** The screen of a text tool that both decodes and encodes. */
export function CipherToolScreen<Draft extends CipherDraft>({
  onChangeDraft,
  controls,
  ...screenProps
}: CipherToolScreenProps<Draft>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextToolScreen
      {...screenProps}
      onChangeText={text => onChangeDraft({text})}
      controls={
        <>
          <SegmentedControl
            label={t('tools.shared.direction')}
            options={DIRECTIONS.map(value => ({
              value,
              label: t(`tools.shared.${value}`),
            }))}
            value={screenProps.draft.direction}
            onChange={direction => onChangeDraft({direction})}
          />
          {controls}
        </>
      }
    />
  );
}
