import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Card} from '../../components/common/Card';
import {ScrollScreen} from '../../components/common/ScrollScreen';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {TextField} from '../../components/common/TextField';
import {WordMethodList} from '../../components/multiCache/variables/WordMethodList';
import {
  ACCENT_MODES,
  hasGermanLetters,
} from '../../domain/ciphers/letterValues';
import {formatOperand} from '../../domain/multiCache/expression/formatOperand';
import {
  MAX_QUESTION_LENGTH,
  MAX_WORD_SOURCE_LENGTH,
} from '../../domain/multiCache/limits';
import type {WordSource} from '../../domain/multiCache/project';
import {
  applyWordSource,
  editWordSource,
  followsWordSource,
} from '../../domain/multiCache/projectEdits';
import {useProject} from '../../hooks/multiCache/useProject';
import type {ToolsScreenProps} from '../../navigation/routes';

const EMPTY_SOURCE: WordSource = {text: '', method: 'letterSum'};

/** A variable's question, and its value as counted from a word or number. */
export function VariableScreen({
  navigation,
  route,
}: ToolsScreenProps<'MultiCacheVariable'>): ReactElement | null {
  const {t} = useTranslation();
  const {projectId, name} = route.params;
  const editor = useProject(projectId);
  if (!editor) {
    return null;
  }
  const {project, solution, updateProject} = editor;
  const source = project.wordSources?.[name] ?? EMPTY_SOURCE;
  const value = solution.variables.values[name];
  const resultText = `${name} = ${value ? formatOperand(value) : '?'}`;

  function editSource(changes: Partial<WordSource>): void {
    updateProject(current =>
      editWordSource(current, name, {...source, ...changes}),
    );
  }

  return (
    <ScrollScreen
      title={t('multiCache.word.title', {name})}
      subtitle={t('multiCache.word.subtitle')}
      onBack={navigation.goBack}
      keyboardResult={resultText}>
      <Card>
        <AppText variant="monoLarge">{resultText}</AppText>
        <TextField
          multiline
          kind="prose"
          label={t('multiCache.word.question')}
          placeholder={t('multiCache.word.questionPlaceholder')}
          value={project.questions?.[name] ?? ''}
          maxLength={MAX_QUESTION_LENGTH}
          onChangeText={text =>
            updateProject(({questions}) => ({
              questions: {...questions, [name]: text},
            }))
          }
        />
      </Card>
      <Card>
        <TextField
          label={t('multiCache.word.text')}
          placeholder={t('multiCache.word.textPlaceholder')}
          value={source.text}
          maxLength={MAX_WORD_SOURCE_LENGTH}
          onChangeText={text => editSource({text})}
        />
        <WordMethodList
          source={source}
          isApplied={followsWordSource(project, name)}
          onPick={method =>
            updateProject(current =>
              applyWordSource(current, name, {...source, method}),
            )
          }
        />
        {hasGermanLetters(source.text) && (
          <SegmentedControl
            isLabelVisible
            label={t('tools.letterValues.accentMode')}
            options={ACCENT_MODES.map(mode => ({
              value: mode,
              label: t(`tools.letterValues.accentModes.${mode}`),
            }))}
            value={source.accentMode ?? 'base'}
            onChange={accentMode => editSource({accentMode})}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
