import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {decodeItems} from '../persistence/decoders';
import {mergeItems} from '../persistence/mergeItems';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const favouriteTableSchema = z.object({
  tableId: z.string(),
  addedAt: z.number(),
});

type FavouriteTable = z.infer<typeof favouriteTableSchema>;

const initialState: FavouriteTable[] = [];

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    addFavourite: (state, action: PayloadAction<FavouriteTable>) =>
      mergeItems(state, [action.payload], 'tableId'),
    removeFavourite: (state, action: PayloadAction<{tableId: string}>) =>
      state.filter(({tableId}) => tableId !== action.payload.tableId),
    restoreFavourites: (state, action: PayloadAction<FavouriteTable[]>) =>
      mergeItems(action.payload, state, 'tableId'),
  },
  selectors: {selectFavourites: state => state},
});

export const {addFavourite, removeFavourite} = favouritesSlice.actions;
export const {selectFavourites} = favouritesSlice.selectors;

export const persistedFavourites: PersistedEntry<FavouriteTable[]> = {
  key: 'favourites:v1',
  selectValue: selectFavourites,
  decodeValue: json => decodeItems(favouriteTableSchema, json),
  restoreValue: favouritesSlice.actions.restoreFavourites,
};
