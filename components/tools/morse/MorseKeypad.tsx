import Delete from 'lucide-react-native/icons/delete';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SCREEN_MARGIN} from '../../../assets/theme';
import type {MorseKey} from '../../../domain/ciphers/morse';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';

interface MorseKeypadProps {
  onPressKey: (key: MorseKey) => void;
}

const SIGNAL_KEYS = ['dot', 'dash'] as const;
const GAP_KEYS = ['letterGap', 'wordGap'] as const;

export function MorseKeypad({onPressKey}: MorseKeypadProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {haptics} = useServices();
  const tonalKeyStyle = [
    styles.key,
    {backgroundColor: colors.accentBackground},
  ];

  function handlePress(key: MorseKey): void {
    haptics.triggerTap();
    onPressKey(key);
  }

  return (
    <View
      style={[
        styles.keypad,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}>
      <View style={styles.row}>
        {SIGNAL_KEYS.map(key => (
          <Touchable
            key={key}
            aria-label={t(`tools.morse.keys.${key}`)}
            onPress={() => handlePress(key)}
            style={[
              styles.key,
              styles.signalKey,
              {backgroundColor: colors.primary},
            ]}>
            <View style={[styles[key], {backgroundColor: colors.onPrimary}]} />
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        {GAP_KEYS.map(key => (
          <Touchable
            key={key}
            onPress={() => handlePress(key)}
            style={tonalKeyStyle}>
            <AppText variant="bodyStrong" color="accent" isCentered>
              {t(`tools.morse.keys.${key}`)}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('tools.morse.keys.backspace')}
          onPress={() => handlePress('backspace')}
          style={tonalKeyStyle}>
          <Icon icon={Delete} size={24} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  row: {flexDirection: 'row', gap: 8},
  key: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.field,
  },
  signalKey: {flexBasis: 0, minHeight: 60},
  dot: {width: 16, height: 16, borderRadius: RADII.full},
  dash: {width: 52, height: 14, borderRadius: RADII.full},
});
