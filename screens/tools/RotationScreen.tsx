import {useCallback, useDeferredValue} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PickerField} from '../../components/common/PickerField';
import {ShiftList} from '../../components/tools/rotation/ShiftList';
import {ShiftSlider} from '../../components/tools/rotation/ShiftSlider';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {
  CAESAR_SHIFTS,
  rotateText,
  ROTATION_VARIANTS,
} from '../../domain/ciphers/rotation';
import type {Rotation} from '../../domain/ciphers/rotation';
import {truncateText} from '../../domain/text/truncateText';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_TEXT = 'Geocache 47';
/** More than one row of the shift list can show. */
const PREVIEW_LENGTH = 64;

const draftSchema = z.object({
  ...CIPHER_DRAFT_FIELDS,
  variant: z.enum(ROTATION_VARIANTS).catch('rot13'),
  shift: z.enum(CAESAR_SHIFTS.map(String)).catch('3'),
});

type Draft = z.infer<typeof draftSchema>;

function getRotation({variant, shift}: Draft): Rotation {
  return variant === 'caesar' ? {variant, shift: Number(shift)} : {variant};
}

function createOutput(draft: Draft): TextOutput {
  return {text: rotateText(draft.text, getRotation(draft), draft.direction)};
}

export function RotationScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Rotation', draftSchema);
  const rotation = getRotation(draft);
  const previewText = useDeferredValue(
    truncateText(draft.text.trimStart(), PREVIEW_LENGTH),
  );
  const selectShift = useCallback(
    (shift: number) => updateDraft({variant: 'caesar', shift: String(shift)}),
    [updateDraft],
  );
  return (
    <CipherToolScreen
      title={t('tools.rotation.title')}
      subtitle={t('tools.rotation.subtitle')}
      help={t('tools.rotation.help')}
      example={
        draft.direction === 'decode'
          ? rotateText(EXAMPLE_TEXT, rotation, 'encode')
          : EXAMPLE_TEXT
      }
      inputKind={draft.variant === 'rot47' ? 'ascii' : 'code'}
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}
      controls={
        <PickerField
          label={t('tools.rotation.variant')}
          options={ROTATION_VARIANTS.map(value => ({
            value,
            label: t(`tools.rotation.variants.${value}`),
          }))}
          value={draft.variant}
          onChange={variant => updateDraft({variant})}
        />
      }
      secondaryControls={
        rotation.variant === 'caesar' && (
          <ShiftSlider shift={rotation.shift} onChange={selectShift} />
        )
      }>
      {/[a-z]/i.test(previewText) && (
        <ShiftList
          text={previewText}
          direction={draft.direction}
          selectedShift={rotation.variant === 'caesar' ? rotation.shift : null}
          onSelect={selectShift}
        />
      )}
    </CipherToolScreen>
  );
}
