import {createSlice, original} from '@reduxjs/toolkit';

// The one message on screen, or null. All but `phrase` are optional:
//   phrase, values  what it says
//   isError         whether it is bad news
//   follows         whether it goes with the user when its page is left
//   staysOpen       whether it waits to be closed
//   canUndo         whether it has an Undo button: see `offerUndo`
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

/** Shows `message` with an Undo button that makes `change` (see changeSaved). */
export const offerUndo =
  (message, change) =>
  (dispatch, _, {undos}) => {
    const notice = {...message, canUndo: true};
    undos.set(notice, change);
    dispatch(noticeShown(notice));
  };

/** Takes the offer on screen. If that fails, its error makes the offer again. */
export const takeUndo =
  () =>
  async (dispatch, getState, {undos}) => {
    const notice = selectNotice(getState());
    const change = undos.get(notice);
    if (change) {
      dispatch(noticeClosed(notice));
      const {ok} = await dispatch(change);
      if (!ok) {
        const error = {...selectNotice(getState()), subject: notice.subject};
        dispatch(offerUndo(error, change));
      }
    }
  };
