/** Removes the listener that the returning call registered. */
export type Unsubscribe = () => void;
