import {createSlice, original} from '@reduxjs/toolkit';

// The one message on screen, or null. All but `phrase` are optional:
//   phrase, values  what it says
//   isError         whether it follows the user from page to page
//   staysOpen       whether it waits to be closed
//   undo            the change (see changeSaved) that its Undo button makes
//   subject         a name by which it can be withdrawn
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

/** Closes the message if it is about `subject`, being no longer true. */
export const withdrawNotice = subject => (dispatch, getState) => {
  const notice = selectNotice(getState());
  if (notice?.subject === subject) {
    dispatch(noticeClosed(notice));
  }
};

/** Takes the offer on screen. If that fails, the error makes the offer again. */
export const takeUndo = () => async (dispatch, getState) => {
  const notice = selectNotice(getState());
  if (!notice?.undo) {
    return;
  }
  const {undo, subject} = notice;
  dispatch(noticeClosed(notice));
  const {ok, phrase} = await dispatch(undo);
  if (!ok) {
    dispatch(noticeShown({phrase, isError: true, undo, subject}));
  }
};
