import type {TFunction} from 'i18next';
import type {DecodingStep} from '../../../domain/autoDecode/decoders';

/** Names the code of `step` and the settings that matter. */
export function describeStep(step: DecodingStep, t: TFunction): string {
  switch (step.kind) {
    case 'ascii':
      return `${t('tools.ascii.title')} · ${t(`tools.shared.bases.${step.base}`)}`;
    case 'bacon': {
      const {alphabet, isInverted} = step.options;
      const name = `${t('tools.bacon.title')} · ${t(`tools.bacon.alphabets.${alphabet}`)}`;
      return isInverted ? `${name} · ${t('tools.bacon.inverted')}` : name;
    }
    case 'letters':
      return t(`tools.letterValues.schemes.${step.scheme}`);
    case 'polybius':
      return `${t('tools.polybius.title')} · ${t(`tools.polybius.sizes.${step.size}`)}`;
    case 'reverse':
      return t('tools.autoDecode.reversed');
    case 'rotation':
      return step.rotation.variant === 'caesar'
        ? t('tools.autoDecode.caesar', {shift: step.rotation.shift})
        : step.rotation.variant.toUpperCase();
    default:
      return t(`tools.${step.kind}.title`);
  }
}
