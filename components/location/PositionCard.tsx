import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDegreesMinutesAxes} from '../../domain/coordinates/formats/degreesMinutes';
import type {Coordinate} from '../../domain/coordinates/types';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import type {RootNavigation} from '../../navigation/routes';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';

interface PositionCardProps {
  fix: Coordinate;
  isLive: boolean;
}

export function PositionCard({fix, isLive}: PositionCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {copyCoordinate, shareCoordinate} = useCoordinateActions();
  return (
    <Card>
      <CardHeader label={t('location.degreesMinutes')}>
        <Badge
          hasDot
          tone={isLive ? 'success' : 'warning'}
          label={t(isLive ? 'location.live' : 'location.lastKnown')}
        />
      </CardHeader>
      <AppText variant="monoLarge" color={isLive ? 'text' : 'secondaryText'}>
        {formatDegreesMinutesAxes(fix).join('\n')}
      </AppText>
      <ButtonRow>
        <Button
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyCoordinate(fix)}
        />
        <Button
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareCoordinate(fix)}
        />
        <Button
          variant="primary"
          icon={MapIcon}
          label={t('common.map')}
          onPress={() => navigation.navigate('Map', {})}
        />
      </ButtonRow>
    </Card>
  );
}
