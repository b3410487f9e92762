/** Removes the handler that an `on…` method registered. */
export type Unsubscribe = () => void;
