import type * as Phone from './compass';

/** A browser gives no heading from true north. */
export const watchCompass: typeof Phone.watchCompass = () => () => undefined;

export const allowCompass: typeof Phone.allowCompass = async () => undefined;
