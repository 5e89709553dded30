import NetInfo from '@react-native-community/netinfo';
import { API_PREFIX } from '@shop/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiOrigin } from '../../config';

/** Tells the query cache when the shop can be reached and when the app is in front. */
export function watchConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}${API_PREFIX}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status < 500,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const foreground = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stop();
    foreground.remove();
  };
}
