import {memo} from 'react';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP, SCREEN_MARGIN} from '../../assets/theme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  retryStorage,
  selectHasCorruptData,
  selectHasStorageFailure,
  setHasCorruptData,
} from '../../redux/slices/storageStatusSlice';
import {Banner} from './Banner';

/** Shows the most severe storage problem, if there is one. */
export const StorageBanner = memo(
  function StorageProblemBanner(): ReactElement | null {
    const bannerProps = useStorageBannerProps();
    return (
      bannerProps && (
        <View style={styles.container}>
          <Banner {...bannerProps} />
        </View>
      )
    );
  },
);

function useStorageBannerProps(): ComponentProps<typeof Banner> | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailure = useAppSelector(state =>
    selectHasStorageFailure(state, 'write'),
  );
  const hasReadFailure = useAppSelector(state =>
    selectHasStorageFailure(state, 'read'),
  );
  const hasCorruptData = useAppSelector(selectHasCorruptData);

  if (hasWriteFailure || hasReadFailure) {
    return {
      tone: 'error',
      message: t(
        hasWriteFailure
          ? 'common.storage.writeFailed'
          : 'common.storage.readFailed',
      ),
      action: {
        label: t('common.retry'),
        onPress: () => dispatch(retryStorage()),
      },
    };
  }
  if (hasCorruptData) {
    return {
      message: t('common.storage.corrupt'),
      action: {
        label: t('common.close'),
        onPress: () => dispatch(setHasCorruptData(false)),
      },
    };
  }
  return null;
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP},
});
