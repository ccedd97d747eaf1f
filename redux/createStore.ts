import {configureStore} from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {rootReducer} from './rootReducer';
import type {RootState} from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse every stored project on every keystroke.
        immutableCheck: false,
        serializableCheck: {ignoreState: true, warnAfter: Infinity},
      }),
  });
}
