import NetInfo from '@react-native-community/netinfo';

// The default reachability probe calls a third party's server, and its result says nothing about the Peshi API.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null while the state is unknown, and a request is then worth trying.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
