/** On a phone the navigator and Paper's modals hear the system's Back themselves. */
export function useBrowserBack() {}
