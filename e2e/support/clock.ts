/** The controls under which the app's clock runs on from a moment. */
export const clockFrom = (moment: number) => ({ clockOffsetMs: moment - Date.now() });
