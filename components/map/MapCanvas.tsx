import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
// A named import, so that Metro's inline requires evaluate it on first use.
import {MAP_PAGE_HTML} from '../../assets/generated/mapPage';
import {CARD_GAP, RADII, SCREEN_MARGIN} from '../../assets/theme';
import type {MapPage} from '../../hooks/useMapPage';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {AttributionLink} from './AttributionLink';
import {MapNoticeBanner} from './MapNoticeBanner';
import {MapTopBar} from './MapTopBar';
import {ScaleBar} from './ScaleBar';
import {ViewControls} from './ViewControls';

interface MapCanvasProps extends PropsWithChildren {
  page: MapPage;
  /** Receives the height that the top bar and the banners cover. */
  onTopOverlayResize: (height: number) => void;
  onBack: () => void;
}

/** The map page with its controls. `children` are further banners. */
export function MapCanvas({
  page: {status, sendCommand, hostProps},
  onTopOverlayResize,
  onBack,
  children,
}: MapCanvasProps): ReactElement {
  const {t} = useTranslation();
  const {MapHost} = useServices();
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.canvas}>
      {isFocused && !isDark && <StatusBar barStyle="dark-content" />}
      <MapHost
        {...hostProps}
        html={MAP_PAGE_HTML}
        accessibilityLabel={t('common.map')}
      />
      <View
        style={[
          styles.statusBarScrim,
          {height: insets.top, backgroundColor: colors.background},
        ]}
      />
      {status && (
        <View style={[styles.overlay, styles.bottomOverlay]}>
          <View style={styles.legend}>
            <ScaleBar viewport={status.viewport} />
            {status.attributedLayers.map(layer => (
              <AttributionLink key={layer} layer={layer} />
            ))}
          </View>
          <ViewControls status={status} onCommand={sendCommand} />
        </View>
      )}
      <View
        onLayout={event => onTopOverlayResize(event.nativeEvent.layout.height)}
        style={[
          styles.overlay,
          styles.topOverlay,
          {paddingTop: Math.max(insets.top, 8) + 8},
        ]}>
        <MapTopBar layer={status?.layer} onBack={onBack} />
        {children}
        <MapNoticeBanner
          status={status}
          onRetry={() => sendCommand({type: 'retry'})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues behind the sheet's rounded corners.
  canvas: {flex: 1, marginBottom: -RADII.sheet},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0.7,
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  topOverlay: {top: 0},
  bottomOverlay: {
    bottom: RADII.sheet + CARD_GAP,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  legend: {flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none'},
});
