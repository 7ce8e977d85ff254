export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    isOnline: true,
    setIsOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => void listeners.delete(listener);
    },
  };
  return connectivity;
}
