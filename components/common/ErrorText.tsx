import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function ErrorText({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="error" size={16} />
      </View>
      <AppText variant="secondary" color="error" role="alert">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  icon: {paddingTop: 2},
});
