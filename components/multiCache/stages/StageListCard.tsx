import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAddStage} from '../../../hooks/multiCache/useAddStage';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import type {MultiCacheNavigation} from '../../../navigation/tools/multiCacheScreens';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {Divider} from '../../common/Divider';
import {getStageName} from './getStageName';
import {StageRow} from './StageRow';

/** The stages in walking order, ending with the final. */
export function StageListCard({editor}: {editor: ProjectEditor}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const addStage = useAddStage(editor);
  const {stages, final, finalPoint, finalDistanceM} = editor.solution;
  const finalName = t('multiCache.stages.final');
  const markers = [
    ...stages.map(({point}, index) => ({point, label: String(index + 1)})),
    {point: finalPoint, label: finalName},
  ].flatMap(({point, label}) => (point ? [{point, label}] : []));

  function openStage(stageId: string): void {
    navigation.navigate('MultiCacheStage', {
      projectId: editor.project.id,
      stageId,
    });
  }

  return (
    <Card>
      <View>
        <CardHeader label={t('multiCache.stages.title')} />
        {stages.map(({stage, summary, distanceFromPreviousM}, index) => (
          <Fragment key={stage.id}>
            <StageRow
              number={index + 1}
              name={getStageName(t, stage, index)}
              summary={summary}
              distanceM={distanceFromPreviousM}
              onPress={() => openStage(stage.id)}
            />
            <Divider />
          </Fragment>
        ))}
        <StageRow
          number={stages.length + 1}
          name={finalName}
          summary={final.summary}
          distanceM={finalDistanceM}
        />
      </View>
      <ButtonRow>
        <Button
          icon={Plus}
          label={t('multiCache.stages.add')}
          onPress={addStage}
        />
        <Button
          icon={MapIcon}
          label={t('multiCache.stages.showOnMap')}
          isDisabled={markers.length === 0}
          onPress={() => navigation.navigate('Map', {markers})}
        />
      </ButtonRow>
    </Card>
  );
}
