import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ACCOUNT_QUERY_KEY } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import type { Account } from "@/shared/api/account";
import { type GoalResponse, goalResponseSchema, type NewGoalRequest } from "@/shared/api/goal";

export function useStartNewGoal(): UseMutationResult<GoalResponse, Error, NewGoalRequest> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => api.requestJson("POST", "/goal", goalResponseSchema, { body }),
    onSuccess: async ({ goal }) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData<Account>(ACCOUNT_QUERY_KEY, (account) => account && { ...account, goal });
    },
  });
}
