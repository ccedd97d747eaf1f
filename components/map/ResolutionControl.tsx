import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAP_RESOLUTIONS} from '../../domain/map/mapResolution';
import {useSettings} from '../../hooks/useSettings';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/slices/settingsSlice';
import {AppText} from '../common/AppText';
import {SegmentedControl} from '../common/SegmentedControl';

export function ResolutionControl(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useSettings();

  return (
    <>
      <SegmentedControl
        isLabelVisible
        label={t('info.mapResolution.label')}
        options={MAP_RESOLUTIONS.map(value => ({
          value,
          label: t(`info.mapResolution.${value}`),
        }))}
        value={settings.mapResolution}
        onChange={mapResolution => dispatch(updateSettings({mapResolution}))}
      />
      <AppText variant="secondary" color="secondaryText">
        {t('info.mapResolution.hint')}
      </AppText>
    </>
  );
}
