/**
 * @typedef {object} AmountPreset
 * @property {number} amountMl
 * @property {string} icon
 * @property {string} [labelKey] Replaces the converted amount as the caption.
 */

/** 250 ml, so that eight of them finish the bottle; eight true 8 oz would not. */
export const NOMINAL_GLASS = {
  amountMl: 250,
  icon: 'glass',
  labelKey: 'common.nominalGlass',
};

/** @type {Record<string, AmountPreset[]>} */
export const AMOUNT_PRESETS = {
  ml: [
    { amountMl: 150, icon: 'cup' },
    { amountMl: 250, icon: 'glass' },
    { amountMl: 330, icon: 'largeGlass' },
    { amountMl: 500, icon: 'bottle' },
  ],
  oz: [
    { amountMl: 177, icon: 'cup' },
    NOMINAL_GLASS,
    { amountMl: 355, icon: 'largeGlass' },
    { amountMl: 500, icon: 'bottle' },
  ],
};
