export const TAB_BAR_HEIGHT = 68;
export const BUTTON_HEIGHT = 56;
export const DRINK_BUTTON_HEIGHT = 64;
export const STATUS_CARD_HEIGHT = 72;
export const BLOCK_GAP = 12;
