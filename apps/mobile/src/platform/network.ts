import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a Google host. Only a link matters: the server may be on the home network.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;
NetInfo.addEventListener((state) => {
  online = state.isConnected !== false;
});

export function isOnline(): boolean {
  return online;
}

/** Returns the way to stop listening. */
export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
