import NetInfo from "@react-native-community/netinfo";

// By default NetInfo sends a request to a Google server every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves with false only when the device is known to be offline. */
export async function checkConnection(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected !== false;
}
