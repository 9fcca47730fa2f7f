import { useQuery } from '@tanstack/react-query';
import { getOperator } from '../services/authApi';

export function useOperator() {
  return useQuery({ queryKey: ['operator'], queryFn: getOperator, staleTime: Infinity });
}
