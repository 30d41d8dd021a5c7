import axios from 'axios';

export function isApiReady(serverUrl: string): Promise<boolean> {
  return axios.get(`${serverUrl}/health/ready`, { proxy: false }).then(
    () => true,
    () => false,
  );
}
