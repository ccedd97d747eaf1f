import Delete from 'lucide-react-native/icons/delete';
import Space from 'lucide-react-native/icons/space';
import {memo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BACKSPACE_KEY, EQUALS_KEY, KEY_LAYOUTS} from './keyLayouts';
import {KeypadKey} from './KeypadKey';

interface KeypadKeysProps {
  onPressKey: (key: string) => void;
  onDone: () => void;
}

const OPERATOR_KEYS = `÷×-+()${BACKSPACE_KEY}${EQUALS_KEY}`;

export const KeypadKeys = memo(function KeyGrid({
  onPressKey,
  onDone,
}: KeypadKeysProps): ReactElement {
  const {t} = useTranslation();
  const [showsLetters, setShowsLetters] = useState(false);
  const spokenLabels: Partial<Record<string, string>> = {
    [BACKSPACE_KEY]: t('multiCache.keypad.backspace'),
    [EQUALS_KEY]: t('multiCache.keypad.calculate'),
  };

  return (
    <View style={styles.grid}>
      {KEY_LAYOUTS[showsLetters ? 'letters' : 'digits'].map(row => (
        <View key={row} style={[styles.row, showsLetters && styles.letterRow]}>
          {[...row].map(key => (
            <KeypadKey
              key={key}
              label={key === BACKSPACE_KEY ? undefined : key}
              icon={key === BACKSPACE_KEY ? Delete : undefined}
              spokenLabel={spokenLabels[key]}
              variant={OPERATOR_KEYS.includes(key) ? 'tonal' : 'plain'}
              onPress={() => onPressKey(key)}
            />
          ))}
        </View>
      ))}
      <View style={[styles.row, styles.commandRow]}>
        <KeypadKey
          isCommand
          variant="tonal"
          label={showsLetters ? '0–9' : 'A–Z'}
          onPress={() => setShowsLetters(!showsLetters)}
        />
        <KeypadKey
          isCommand
          variant="tonal"
          icon={Space}
          label={t('multiCache.keypad.space')}
          onPress={() => onPressKey(' ')}
        />
        <KeypadKey
          isCommand
          variant="primary"
          label={t('common.done')}
          onPress={onDone}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {marginHorizontal: -3},
  row: {flexDirection: 'row'},
  // Seven targets of 44 need almost the whole width of a 320 screen.
  letterRow: {marginHorizontal: -8},
  commandRow: {marginTop: 4},
});
