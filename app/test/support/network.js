import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

const listeners = new Set();
const overSocket = axios.getAdapter('http');
let isConnected = true;

NetInfo.addEventListener = (listener) => {
  listeners.add(listener);
  listener({ isConnected });
  return () => listeners.delete(listener);
};

axios.defaults.proxy = false;
axios.defaults.adapter = (request) =>
  isConnected ? overSocket(request) : Promise.reject(new Error('Network Error'));

/** Cuts or restores the app's network: its requests fail, and NetInfo says so. */
export const switchNetwork = (isOn) => {
  isConnected = isOn;
  for (const listener of listeners) listener({ isConnected });
};
