import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/common/MenuSheet';
import {
  formatGpx,
  formatGpxFileName,
  listSolvedWaypoints,
} from '../../domain/multiCache/exchange/gpx';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import type {ProjectSolution} from '../../domain/multiCache/solveProject';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import {useShareFile} from './useShareFile';

export function useShareGpxItem(
  project: MultiCacheProject,
  solution: ProjectSolution,
): MenuItem {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const waypoints = listSolvedWaypoints(solution, {
    finalName: t('multiCache.stages.final'),
    formatStageName: number => t('multiCache.stages.numbered', {number}),
  });

  function handlePress(): void {
    if (waypoints.length === 0) {
      dispatch(showToast({message: t('exchange.gpx.empty'), isError: true}));
      return;
    }
    shareFile({
      fileName: formatGpxFileName(project.name),
      mimeType: 'application/gpx+xml',
      content: formatGpx(project, waypoints),
    });
  }

  return {
    icon: Share2,
    title: t('exchange.gpx.title'),
    description:
      waypoints.length === 0
        ? t('exchange.gpx.empty')
        : t('exchange.gpx.description', {count: waypoints.length}),
    onPress: handlePress,
  };
}
