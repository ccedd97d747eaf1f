import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DIRECTIONS} from '../../../domain/ciphers/direction';
import type {Direction} from '../../../domain/ciphers/direction';
import {SegmentedControl} from '../../common/SegmentedControl';

interface DirectionControlProps {
  value: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionControl(props: DirectionControlProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('tools.shared.direction')}
      options={DIRECTIONS.map(value => ({
        value,
        label: t(`tools.shared.${value}`),
      }))}
      {...props}
    />
  );
}
