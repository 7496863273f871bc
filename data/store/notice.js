import {createSlice, original} from '@reduxjs/toolkit';

// The one message on screen: `{phrase, values?, isError?, staysOpen?}` or null.
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_, {payload}) => payload,
    // Closes that message, and not one that has since taken its place.
    noticeClosed: (state, {payload}) =>
      state && original(state) === payload ? null : state,
  },
});

export const {noticeShown, noticeClosed} = noticeSlice.actions;

export const errorShown = phrase => noticeShown({phrase, isError: true});

export const selectNotice = state => state.notice;
