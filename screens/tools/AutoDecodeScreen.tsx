import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {EmptyState} from '../../components/common/EmptyState';
import {DecodingList} from '../../components/tools/autoDecode/DecodingList';
import type {ToolLink} from '../../components/tools/autoDecode/createToolLink';
import {PuzzleTextField} from '../../components/tools/text/PuzzleTextField';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {useDecodings} from '../../hooks/useDecodings';
import {useToolDraft} from '../../hooks/useToolDraft';
import type {ToolsScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {updateToolDraft} from '../../redux/slices/toolDraftsSlice';

const EXAMPLE = 'Ilqdo: Q 47 22.123 H 008 32.456';

const draftSchema = z.object({text: z.string().catch('')});

export function AutoDecodeScreen({
  navigation,
}: ToolsScreenProps<'AutoDecode'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [draft, updateDraft] = useToolDraft('AutoDecode', draftSchema);
  const report = useDecodings(draft.text);

  function openTool(link: ToolLink): void {
    dispatch(updateToolDraft(link));
    navigation.navigate(link.toolId);
  }

  return (
    <ToolScreen
      title={t('tools.autoDecode.title')}
      subtitle={t('tools.autoDecode.subtitle')}
      resultText={report?.decodings[0]?.text ?? null}
      onClear={() => updateDraft({text: ''})}>
      <Card>
        <PuzzleTextField
          label={t('tools.autoDecode.input')}
          example={EXAMPLE}
          value={draft.text}
          onChangeText={text => updateDraft({text})}
        />
      </Card>
      {draft.text.trim() === '' ? (
        <EmptyState
          icon={WandSparkles}
          title={t('tools.autoDecode.emptyTitle')}
          message={t('tools.autoDecode.emptyMessage')}>
          <Button
            label={t('tools.shared.tryExample')}
            onPress={() => updateDraft({text: EXAMPLE})}
          />
        </EmptyState>
      ) : (
        <DecodingList report={report} onOpenTool={openTool} />
      )}
    </ToolScreen>
  );
}
