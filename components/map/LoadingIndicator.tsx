import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {MapPill} from './MapPill';

/** Shorter loads show nothing, so that the indicator does not flash on each pan. */
const DISPLAY_DELAY_MS = 500;
const SLOW_THRESHOLD_MS = 5000;

export function LoadingIndicator(): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [phase, setPhase] = useState<'hidden' | 'loading' | 'slow'>('hidden');

  useEffect(() => {
    const timers = [
      setTimeout(() => setPhase('loading'), DISPLAY_DELAY_MS),
      setTimeout(() => setPhase('slow'), SLOW_THRESHOLD_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, []);

  if (phase === 'hidden') {
    return null;
  }
  return (
    <View style={[styles.container, phase === 'loading' && styles.floating]}>
      <MapPill label={t(`map.notices.${phase}`)}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </MapPill>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
  // Outside the overlay's measured height, so that a normal load never moves the map.
  floating: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    paddingTop: 8,
  },
});
