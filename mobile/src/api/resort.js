import { useQuery } from '@tanstack/react-query';
import { correctClock, useDevice } from '../stores/device';
import { api } from './client';

const NOT_KNOWN_YET = { name: '', utcOffset: '+00:00', frontDeskPhone: null, emailSignIn: false };

const resortQuery = {
  queryKey: ['resort'],
  staleTime: Infinity,
  meta: { persist: false },
  async queryFn() {
    const { serverTime, ...resort } = (await api.get('/resort')).data;
    correctClock(serverTime);
    useDevice.setState({ resort });
    return resort;
  },
};

/** Keeps the device's copy current. The root layout calls it for all screens. */
export const useResortRefresh = () => useQuery(resortQuery);

export const currentResort = () => useDevice.getState().resort ?? NOT_KNOWN_YET;
export const useResort = () => useDevice((device) => device.resort) ?? NOT_KNOWN_YET;
