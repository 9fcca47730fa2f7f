import { useQuery } from '@tanstack/react-query';
import { getOperator } from '../services/authService';

export function useOperator() {
  return useQuery({ queryKey: ['operator'], queryFn: getOperator, staleTime: Infinity });
}
