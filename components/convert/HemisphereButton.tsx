import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII} from '../../assets/theme';
import {getHemisphere} from '../../domain/coordinates/axis';
import type {Axis} from '../../domain/coordinates/axis';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface HemisphereButtonProps {
  axis: Axis;
  isNegative: boolean;
  onChange: (isNegative: boolean) => void;
}

export function HemisphereButton({
  axis,
  isNegative,
  onChange,
}: HemisphereButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const hemisphere = getHemisphere(axis, isNegative);
  return (
    <Touchable
      aria-label={t('convert.flipHemisphere', {
        current: t(`coordinates.hemispheres.${hemisphere}`),
        opposite: t(
          `coordinates.hemispheres.${getHemisphere(axis, !isNegative)}`,
        ),
      })}
      onPress={() => onChange(!isNegative)}
      style={[styles.button, {backgroundColor: colors.accentBackground}]}>
      <AppText variant="heading" color="accent" style={styles.letter}>
        {hemisphere}
      </AppText>
      <Icon icon={ArrowUpDown} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: RADII.field,
  },
  letter: {fontSize: 18},
});
