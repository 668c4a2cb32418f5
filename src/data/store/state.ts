import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';

import { rowsReducer } from './rows';
import { statusReducer } from './status';

const reducer = combineReducers({ rows: rowsReducer, status: statusReducer });

export type State = ReturnType<typeof reducer>;

export const createStateStore = (): Store<State> =>
  configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  });
