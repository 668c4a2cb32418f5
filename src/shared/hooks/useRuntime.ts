import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { Runtime } from '../../data/runtime';
import type { Desk } from '../../data/session/desk';
import type { State } from '../../data/store/state';
import type { Ports } from '../../ports';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);
export const DeskContext = createContext<Desk | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('This screen is outside the app');
  return runtime;
}

export function useDesk(): Desk {
  const desk = useContext(DeskContext);
  if (!desk) throw new Error('This screen needs a signed-in user');
  return desk;
}

export const usePorts = (): Ports => useRuntime().ports;

export const useStored = useSelector.withTypes<State>();
