import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../assets/palette';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  tone?: Tone;
  isDashed?: boolean;
}

const LABEL_OVERLAP = 8;

/** The outline and floating label of a field. It stands on a card. */
export function FieldFrame({
  label,
  tone,
  isDashed = false,
  children,
}: FieldFrameProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View>
      <View aria-hidden style={[styles.label, {backgroundColor: colors.card}]}>
        <AppText variant="caption" color={tone ?? 'secondaryText'}>
          {label}
        </AppText>
      </View>
      <View
        style={[
          styles.outline,
          isDashed && styles.dashed,
          {borderColor: colors[tone ?? 'border']},
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label stays in the layout flow, so that large text pushes the field down.
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginLeft: 10,
    marginBottom: -LABEL_OVERLAP,
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  outline: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  dashed: {borderStyle: 'dashed'},
});
