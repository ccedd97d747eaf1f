import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

export function TextButton({label, onPress}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="secondaryStrong" color="accent" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '100%', justifyContent: 'center'},
});
