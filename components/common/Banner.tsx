import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../assets/palette';
import {RADII} from '../../assets/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
}

export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <View
      style={[styles.banner, {backgroundColor: colors[`${tone}Background`]}]}>
      <View style={styles.icon}>
        <Icon icon={icon} color={tone} />
      </View>
      <View style={styles.content}>
        <AppText
          variant="secondaryStrong"
          color={tone}
          role="alert"
          style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="secondaryStrong"
              color={tone}
              style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 2,
    borderRadius: RADII.card,
  },
  icon: {paddingTop: 12},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  message: {paddingVertical: 12},
  // The negative margin closes the gap when the action wraps onto its own line.
  action: {
    maxWidth: '100%',
    justifyContent: 'flex-end',
    marginTop: -16,
    paddingBottom: 12,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
