/** Epoch milliseconds. Passed in, so that tests and the demo can set the time. */
export type Clock = () => number;
