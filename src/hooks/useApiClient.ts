import type { ApiClient } from '../api/apiClient';
import { useDevice } from '../context/DeviceContext';

export function useApiClient(): ApiClient {
  return useDevice().client;
}
