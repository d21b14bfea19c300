import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a Google address. Only the complex's own server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
