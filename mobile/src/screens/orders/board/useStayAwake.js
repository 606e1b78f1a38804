import { useEffect } from 'react';
import { stayAwake } from '../../../services/stayAwake';

export const useStayAwake = () => useEffect(() => stayAwake(), []);
