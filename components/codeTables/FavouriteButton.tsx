import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ColorName} from '../../assets/palette';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  addFavourite,
  removeFavourite,
  selectFavourites,
} from '../../redux/slices/favouritesSlice';
import {showToast} from '../../redux/slices/toastSlice';
import {IconButton} from '../common/IconButton';

interface FavouriteButtonProps {
  tableId: string;
  name: string;
  /** The colour of the star while the table is no favourite. */
  outlineColor: ColorName;
}

export function FavouriteButton({
  tableId,
  name,
  outlineColor,
}: FavouriteButtonProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state =>
    selectFavourites(state).some(favourite => favourite.tableId === tableId),
  );

  function toggleFavourite(): void {
    if (isFavourite) {
      dispatch(removeFavourite({tableId}));
    } else {
      dispatch(addFavourite({tableId, addedAt: Date.now()}));
      dispatch(showToast({message: t('codeTables.favouriteAdded')}));
    }
  }

  return (
    <IconButton
      icon={Star}
      iconSize={24}
      isFilled={isFavourite}
      color={isFavourite ? 'favourite' : outlineColor}
      label={t(
        isFavourite ? 'codeTables.removeFavourite' : 'codeTables.addFavourite',
        {name},
      )}
      onPress={toggleFavourite}
    />
  );
}
