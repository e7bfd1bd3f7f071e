// The folded English and French words for the state that a food is weighed in.

export const RAW_WORDS = ['raw', 'uncooked', 'cru', 'crue', 'crus', 'crues'];
export const DRY_WORDS = ['dry', 'sec', 'secs', 'seche', 'seches'];
/** Kept apart from the dry words, since dried fruit is eaten as it is sold. */
export const DRIED_WORDS = ['dried', 'sechee', 'sechees'];
export const COOKED_WORDS = ['cooked', 'cuit', 'cuite', 'cuits', 'cuites'];

export const UNCOOKED_WORDS = [...RAW_WORDS, ...DRY_WORDS, ...DRIED_WORDS];

/** Words for a food that is still to be mixed with a liquid. */
export const CONCENTRATE_WORDS = `dehydrated mix powder concentrate unprepared
  poudre deshydrate deshydratee deshydrates deshydratees`.split(/\s+/);
