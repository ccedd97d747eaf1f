import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LENGTH_UNITS} from '../../domain/geodesy/units';
import {useSettings} from '../../hooks/useSettings';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/slices/settingsSlice';
import type {Settings} from '../../redux/slices/settingsSlice';
import {Card} from '../common/Card';
import {ListCard} from '../common/ListCard';
import {ListRow} from '../common/ListRow';
import type {Option} from '../common/Option';
import {OptionPicker} from '../common/OptionPicker';
import {SegmentedControl} from '../common/SegmentedControl';
import {ResolutionControl} from '../map/ResolutionControl';

export function SettingsCards(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  // Each language is named in itself, so that it can be found from any other.
  const languageOptions: Option<Settings['language']>[] = [
    {value: 'system', label: t('info.language.system')},
    {value: 'en', label: 'English'},
    {value: 'de', label: 'Deutsch'},
    {value: 'fr', label: 'Français'},
  ];

  return (
    <>
      <Card>
        <SegmentedControl
          isLabelVisible
          label={t('info.lengthUnit.label')}
          options={LENGTH_UNITS.map(value => ({
            value,
            label: t(`info.lengthUnit.${value}`),
          }))}
          value={settings.lengthUnit}
          onChange={lengthUnit => dispatch(updateSettings({lengthUnit}))}
        />
        <ResolutionControl />
      </Card>
      <ListCard>
        <OptionPicker
          label={t('info.language.label')}
          options={languageOptions}
          value={settings.language}
          onChange={language => dispatch(updateSettings({language}))}>
          <ListRow
            icon={Languages}
            title={t('info.language.label')}
            value={
              languageOptions.find(({value}) => value === settings.language)
                ?.label
            }
          />
        </OptionPicker>
      </ListCard>
    </>
  );
}
