import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {removeStage} from '../../../domain/multiCache/projectEdits';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import {ConfirmSheet} from '../../common/ConfirmSheet';
import {HeaderButton} from '../../common/HeaderButton';

interface DeleteStageButtonProps {
  editor: ProjectEditor;
  stageId: string;
  name: string;
}

/** Deletes the stage after a confirmation and leaves its screen. */
export function DeleteStageButton({
  editor,
  stageId,
  name,
}: DeleteStageButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteStage(): void {
    navigation.goBack();
    editor.updateProject(project => removeStage(project, stageId));
  }

  return (
    <>
      <HeaderButton
        icon={Trash}
        label={t('multiCache.deletion.stage')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('multiCache.deletion.title', {name})}
          message={t('multiCache.deletion.stageMessage')}
          cancelLabel={t('multiCache.deletion.keep')}
          confirmLabel={t('multiCache.deletion.delete')}
          onConfirm={deleteStage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
