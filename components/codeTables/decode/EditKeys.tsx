import type {LucideIcon} from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Space from 'lucide-react-native/icons/space';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SCREEN_MARGIN} from '../../../assets/theme';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';

interface EditKeysProps {
  isEmpty: boolean;
  onSpace: () => void;
  onBackspace: () => void;
  onClear: () => void;
  /** Replaces Clear with Undo. */
  onUndoClear: (() => void) | null;
}

interface EditKeyProps {
  icon: LucideIcon;
  label: string;
  isLabelVisible?: boolean;
  /** The key's share of the row. */
  flex: number;
  isDisabled?: boolean;
  onPress: () => void;
}

const KEY_HEIGHT = 48;

/** Clear, Space and Backspace, in one row at every text size. */
export function EditKeys({
  isEmpty,
  onSpace,
  onBackspace,
  onClear,
  onUndoClear,
}: EditKeysProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <EditKey
        icon={onUndoClear ? Undo2 : X}
        label={t(onUndoClear ? 'codeTables.decode.undoClear' : 'common.clear')}
        flex={3}
        isDisabled={isEmpty && !onUndoClear}
        onPress={onUndoClear ?? onClear}
      />
      <EditKey
        icon={Space}
        label={t('codeTables.decode.space')}
        flex={4}
        onPress={onSpace}
      />
      <EditKey
        icon={Delete}
        label={t('codeTables.decode.backspace')}
        isLabelVisible={false}
        flex={2}
        isDisabled={isEmpty}
        onPress={onBackspace}
      />
    </View>
  );
}

function EditKey({
  icon,
  label,
  isLabelVisible = true,
  flex,
  isDisabled = false,
  onPress,
}: EditKeyProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, {flex, backgroundColor: colors.accentBackground}]}>
      <View style={styles.keyLine}>
        <Icon icon={icon} size={isLabelVisible ? 20 : 24} />
      </View>
      {isLabelVisible && (
        <View style={styles.keyLine}>
          <AppText variant="secondaryStrong" color="accent" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  // A label that does not fit wraps onto a clipped second line, which leaves the icon.
  key: {
    height: KEY_HEIGHT,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 6,
    borderRadius: RADII.sheet,
  },
  keyLine: {height: KEY_HEIGHT, justifyContent: 'center'},
});
