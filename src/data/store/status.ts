import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LinkState = 'checking' | 'up' | 'down' | 'signIn' | 'inactive';

/** What is true of this run of the app only. None of it is stored. */
export type Status = {
  stage: 'starting' | 'signedOut' | 'open' | 'unreadable' | 'newerFormat';
  /** Whether every table has been read, and not just the early ones. */
  loaded: boolean;
  /** The size of the queue, counted from its keys until it is loaded. */
  unsentAtStart: number;
  damagedRows: number;
  draftUnsaved: boolean;
  connected: boolean;
  link: LinkState;
  sendingIds: string[];
  uploadingIds: string[];
  /** Items sent since the queue was last idle. */
  sentInRun: number;
  firstDownload: { done: string[]; problem?: string };
  /** The user is looking for a screen to attach to an issue report. */
  capturing: boolean;
};

const initialState: Status = {
  stage: 'starting',
  loaded: false,
  unsentAtStart: 0,
  damagedRows: 0,
  draftUnsaved: false,
  connected: true,
  link: 'checking',
  sendingIds: [],
  uploadingIds: [],
  sentInRun: 0,
  firstDownload: { done: [] },
  capturing: false,
};

const slice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<Status>>) {
      Object.assign(status, action.payload);
    },
    statusReset: () => initialState,
  },
});

export const { statusChanged, statusReset } = slice.actions;
export const statusReducer = slice.reducer;
