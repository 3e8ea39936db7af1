// A phone app has no page to unload.
export default function useUnloadWarning() {}
