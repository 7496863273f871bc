import {createSlice} from '@reduxjs/toolkit';

// The one message on screen: `{phrase, values?, isError?, staysOpen?}` or null.
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_, {payload}) => payload,
    noticeClosed: () => null,
  },
});

export const {noticeShown, noticeClosed} = noticeSlice.actions;

export const errorShown = phrase => noticeShown({phrase, isError: true});

export const selectNotice = state => state.notice;
