export const SPACE = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const TOUCH_TARGET = 48;
export const TITLE_BAR_BUTTON = {minHeight: 56, minWidth: 52};
export const CORNER = 12;

/** A centred column that keeps lines a comfortable length on a tablet. */
export const COLUMN = {width: '100%', maxWidth: 640, alignSelf: 'center'};

export const raisedCard = palette => ({
  backgroundColor: palette.card,
  borderRadius: CORNER,
  boxShadow: `0 2px 6px ${palette.shadow}`,
});
