import Trash from 'lucide-react-native/icons/trash';
import {memo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {CARD_SHADOW, RADII} from '../../../assets/theme';
import type {MultiCacheProject} from '../../../domain/multiCache/project';
import {useTheme} from '../../../hooks/useTheme';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';
import {ProjectSummary} from './ProjectSummary';

interface ProjectRowProps {
  project: MultiCacheProject;
  onOpen: (projectId: string) => void;
  onRequestDeletion: (project: MultiCacheProject) => void;
}

const DELETE_BUTTON_WIDTH = 84;

/** A project's card, which slides aside to reveal Delete. */
export const ProjectRow = memo(function SwipeableProjectCard({
  project,
  onOpen,
  onRequestDeletion,
}: ProjectRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onRequestDeletion(project);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        aria-label={t('multiCache.deletion.named', {name: project.name})}
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={requestDeletion}
        style={styles.deleteButton}>
        <Icon icon={Trash} color="onError" size={24} />
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={[
        styles.container,
        isSwiped && {backgroundColor: colors.error},
      ]}>
      <View
        // A cancelled drag closes the row without an event. An open row gets no touches.
        onTouchStart={() => setIsSwiped(false)}
        style={[styles.card, {backgroundColor: colors.card}]}>
        <Touchable
          accessibilityActions={[
            {name: 'delete', label: t('multiCache.deletion.delete')},
          ]}
          onAccessibilityAction={requestDeletion}
          onPress={isSwiped ? undefined : () => onOpen(project.id)}
          style={styles.content}>
          <ProjectSummary project={project} />
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: {borderRadius: RADII.card, boxShadow: CARD_SHADOW},
  card: {borderRadius: RADII.card},
  content: {gap: 8, padding: 16},
  deleteButton: {
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
