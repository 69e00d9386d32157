import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {getDraftKey, type Draft} from './draft';

export interface DraftsRootState {
  drafts: Record<string, Draft>;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsRootState['drafts'],
  reducers: {
    saveDraft(drafts, {payload}: PayloadAction<Draft>) {
      drafts[getDraftKey(payload)] = payload;
    },
    removeDraft(drafts, {payload}: PayloadAction<Draft>) {
      delete drafts[getDraftKey(payload)];
    },
  },
});

export const {saveDraft, removeDraft} = draftsSlice.actions;
