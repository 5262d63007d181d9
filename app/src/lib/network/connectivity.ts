import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network, now and at each change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // The default probe asks Google, which a plant's network or a phone in China cannot reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
